import {
  assertCanEditDepartments,
  assertVacanciesWithinLimit,
  autoFillShifts,
  canAutoFillShift,
  getShiftDateRange,
  SHIFT_SUMMARY_FIELD_NAMES,
} from '@rotaline/domain';
import { countBy, pick, uniq } from 'es-toolkit';

import { createRequestStatusQuery, listApprovedRequests } from '../core/index.js';
import { listDepartmentSchedules, listDepartmentShifts } from '../roster/index.js';

const SHIFT_FIELD_NAMES = [
  ...SHIFT_SUMMARY_FIELD_NAMES,
  'breakMinutes',
  'requiredCount',
  'requiredSkills',
];
const MEMBER_FIELD_NAMES = ['id', 'name', 'employeeNumber', 'contractHoursWeek'];

// A member whose cover request was approved must not be proposed for that shift again.
async function loadExcludedMemberIds({ store }, scope) {
  const memberIdsByShiftId = new Map();
  for (const { type, shiftId, memberId } of await listApprovedRequests(store, scope)) {
    if (type !== 'cover') continue;
    memberIdsByShiftId.set(shiftId, [...(memberIdsByShiftId.get(shiftId) ?? []), memberId]);
  }
  return memberIdsByShiftId;
}

async function summariseShifts({ store }, shifts) {
  const requests = await store.listDocumentsIn(
    createRequestStatusQuery(store, 'pending'),
    'shiftId',
    'in',
    shifts.filter((shift) => shift.isOpen).map((shift) => shift.id),
  );
  const offers = requests.filter(({ type }) => type === 'offer');
  const offerCounts = countBy(offers, ({ shiftId }) => shiftId);
  return shifts.map((shift) => ({
    ...pick(shift, SHIFT_FIELD_NAMES),
    assignedCount: shift.memberIds.length,
    offerCount: offerCounts[shift.id] ?? 0,
  }));
}

/**
 * Runs `autoFillShifts` on the departments' shifts in a date range. It writes nothing.
 * @returns {Promise<{ assignments: object[], unfilledShifts: object[], shifts: object[],
 *   members: object[] }>} `shifts` and `members` summarise those that the proposal mentions.
 */
export async function proposeAutoFill(context, { allowOvertime, ...selection }) {
  const { caller, store, now } = context;
  assertCanEditDepartments(caller, selection.departmentIds);
  const [departmentShifts, constraints] = await Promise.all([
    listDepartmentShifts(context, selection),
    store.getConstraints(),
  ]);
  const shifts = departmentShifts.filter((shift) => canAutoFillShift(shift, now));
  if (shifts.length === 0) return { assignments: [], unfilledShifts: [], shifts, members: [] };
  assertVacanciesWithinLimit(shifts);

  const scope = {
    departmentIds: uniq(shifts.map((shift) => shift.departmentId)),
    ...getShiftDateRange(shifts),
  };
  const [memberSchedules, excludedMemberIdsByShiftId, shiftSummaries] = await Promise.all([
    listDepartmentSchedules(context, { ...scope, constraints }),
    loadExcludedMemberIds(context, scope),
    summariseShifts(context, shifts),
  ]);
  const proposal = autoFillShifts({
    shifts,
    memberSchedules,
    constraints,
    allowOvertime,
    excludedMemberIdsByShiftId,
    clock: performance,
  });

  const proposedMemberIds = new Set(proposal.assignments.map(({ memberId }) => memberId));
  return {
    ...proposal,
    shifts: shiftSummaries,
    members: memberSchedules
      .filter(({ member }) => proposedMemberIds.has(member.id))
      .map(({ member }) => pick(member, MEMBER_FIELD_NAMES)),
  };
}
