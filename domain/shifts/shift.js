import { omit } from 'es-toolkit';

import { DomainError } from '../errors.js';
import { getWallClockMinutes } from '../time/index.js';

/**
 * Returns a draft with nobody on it.
 * @param {object} fields At least `id`, `departmentId`, `name` and a shift interval.
 * @returns {import('../entities.js').Shift}
 */
export function createShift(fields) {
  return {
    breakMinutes: 0,
    requiredCount: 1,
    requiredSkills: [],
    notes: '',
    status: 'draft',
    templateRunId: null,
    isOpen: false,
    isEdited: false,
    memberIds: [],
    memberNames: {},
    overlappingMemberIds: [],
    overrideCount: 0,
    revisionNumber: 0,
    updatedAt: 0,
    ...fields,
  };
}

/** Throws `alreadyAssigned` when `member` is on `shift`. */
export function assertNotOnShift(shift, member) {
  if (shift.memberIds.includes(member.id)) {
    throw new DomainError(
      'alreadyAssigned',
      `memberId ${member.id} is already on shiftId ${shift.id}`,
      { memberName: member.name },
    );
  }
}

/** Returns a copy of `shift` that includes `member`. */
export function addShiftMember(shift, member) {
  if (shift.memberIds.includes(member.id)) return shift;
  return {
    ...shift,
    memberIds: [...shift.memberIds, member.id],
    memberNames: { ...shift.memberNames, [member.id]: member.name },
  };
}

/** Returns a copy of `shift` without the member. */
export function removeShiftMember(shift, memberId) {
  if (!shift.memberIds.includes(memberId)) return shift;
  return {
    ...shift,
    memberIds: shift.memberIds.filter((id) => id !== memberId),
    memberNames: omit(shift.memberNames, [memberId]),
    overlappingMemberIds: shift.overlappingMemberIds.filter((id) => id !== memberId),
  };
}

/** Returns the result of deleting `shift`: null for a draft, otherwise the cancelled shift. */
export function discardShift(shift) {
  if (shift.status === 'draft') return null;
  return shift.status === 'cancelled' ? shift : { ...shift, status: 'cancelled' };
}

const DETAIL_FIELD_NAMES = ['departmentId', 'name', 'start', 'end', 'breakMinutes', 'notes'];

/** Returns whether the two versions differ in something that the people on the shift rely on. */
export function haveShiftDetailsChanged(before, after) {
  return DETAIL_FIELD_NAMES.some((fieldName) => before[fieldName] !== after[fieldName]);
}

/**
 * Classifies a shift by its times: 06:00–14:00 is early, 06:00–18:00 and 09:00–17:00 are day,
 * 14:00–22:00 is late, 18:00–06:00 is night.
 * @returns {'early' | 'day' | 'late' | 'night'}
 */
export function getShiftKind({ startTime, endTime }) {
  const isOvernight = endTime < startTime;
  if (startTime < '04:00' || startTime >= '20:00') return 'night';
  if (startTime >= '12:00') return isOvernight && endTime > '02:00' ? 'night' : 'late';
  return startTime < '08:00' && !isOvernight && endTime < '16:00' ? 'early' : 'day';
}

/** Throws `shiftTooLong` when the wall-clock length exceeds `constraints.maxShiftHours`. */
export function assertShiftLength(times, { maxShiftHours }) {
  const shiftHours = getWallClockMinutes(times) / 60;
  if (shiftHours > maxShiftHours) {
    throw new DomainError(
      'shiftTooLong',
      `endTime ${times.endTime} gives ${shiftHours} h, above maxShiftHours ${maxShiftHours}`,
      { maxShiftHours },
    );
  }
}

/** Orders shifts by start, then by id so that equal starts keep a stable order. */
export function compareShiftsByStart(left, right) {
  return left.start - right.start || (left.id < right.id ? -1 : 1);
}

/** Returns the parameters with which audit entries and notifications name a shift. */
export function getShiftMessageParams({ name, startDate, startTime, endTime }) {
  return { shiftName: name, startDate, startTime, endTime };
}

/** Returns the first and last `startDate` among `shifts`, which must not be empty. */
export function getShiftDateRange(shifts) {
  const startDates = shifts.map((shift) => shift.startDate).sort();
  return { fromDate: startDates[0], toDate: startDates[startDates.length - 1] };
}
