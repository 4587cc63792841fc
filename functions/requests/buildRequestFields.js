import {
  assertNotOnShift,
  createRequestPeriod,
  DomainError,
  getAbsenceKind,
  getRequestShiftFields,
  hasErrors,
} from '@rotaline/domain';

import { getActiveDepartment } from '../core/index.js';
import { assertShiftNotEnded, getPublishedShift } from '../roster/index.js';
import { assessShiftsForCaller } from './checkOpenShifts.js';
import { loadLeaveShifts } from './loadLeaveShifts.js';

async function buildLeaveFields(context, input) {
  const { timeZone } = await context.store.getOrganisation();
  const period = createRequestPeriod(input, timeZone);
  if (input.type === 'holiday' && period.to <= context.now) {
    throw new DomainError('holidayInPast', `toDate ${input.toDate} is in the past`);
  }
  const { shiftCount } = await loadLeaveShifts(context, { ...period, memberId: context.caller.id });
  return {
    ...period,
    shiftCount,
    absenceKind: getAbsenceKind(input),
  };
}

async function buildOvertimeFields({ store }, { date, hours, departmentId }) {
  const [{ timeZone }] = await Promise.all([
    store.getOrganisation(),
    getActiveDepartment(store, departmentId),
  ]);
  const period = createRequestPeriod({ fromDate: date, toDate: date, isAllDay: true }, timeZone);
  return { ...period, hours, departmentIds: [departmentId] };
}

async function getUpcomingMemberShift(context, shiftId, member) {
  const shift = await getPublishedShift(context, shiftId);
  if (!shift.memberIds.includes(member.id)) {
    throw new DomainError('notOnShift', `memberId ${member.id} is not on shiftId ${shiftId}`, {
      memberName: member.name,
    });
  }
  if (shift.start <= context.now) {
    throw new DomainError('coverTooLate', `shiftId ${shiftId} started at ${shift.start}`);
  }
  return shift;
}

async function getColleague({ store }, coverMemberId, shift) {
  const colleague = await store.findDocument('members', coverMemberId);
  if (colleague?.status !== 'active' || !colleague.departmentIds.includes(shift.departmentId)) {
    throw new DomainError(
      'invalidColleague',
      `coverMemberId ${coverMemberId} is not an active member of departmentId ${shift.departmentId}`,
    );
  }
  assertNotOnShift(shift, colleague);
  return colleague;
}

async function buildCoverFields(context, { shiftId, coverMemberId, swapShiftId }) {
  const shift = await getUpcomingMemberShift(context, shiftId, context.caller);
  if (!coverMemberId) return getRequestShiftFields(shift);

  const colleague = await getColleague(context, coverMemberId, shift);
  const swapShift = swapShiftId
    ? await getUpcomingMemberShift(context, swapShiftId, colleague)
    : null;
  if (swapShift) assertNotOnShift(swapShift, context.caller);
  return {
    ...getRequestShiftFields(shift, swapShift),
    coverMemberId,
    coverMemberName: colleague.name,
  };
}

async function buildOfferFields(context, { shiftId }) {
  const shift = await getPublishedShift(context, shiftId);
  assertNotOnShift(shift, context.caller);
  assertShiftNotEnded(shift, context.now);
  if (!shift.isOpen) throw new DomainError('shiftNotOpen', `shiftId ${shiftId} has isOpen false`);

  const [{ violations }] = await assessShiftsForCaller(context, [shift]);
  if (hasErrors(violations)) {
    throw new DomainError(
      'offerBreaksRule',
      `memberId ${context.caller.id} on shiftId ${shiftId} violates ${violations[0].ruleName}`,
      { violations },
    );
  }
  return getRequestShiftFields(shift);
}

const FIELD_BUILDERS = {
  holiday: buildLeaveFields,
  absence: buildLeaveFields,
  overtime: buildOvertimeFields,
  cover: buildCoverFields,
  offer: buildOfferFields,
};

/** Checks the caller's `input` against the roster, and returns the request fields of its `type`. */
export function buildRequestFields(context, input) {
  return FIELD_BUILDERS[input.type](context, input);
}
