import { doIntervalsOverlap } from '../time/index.js';

export const REQUEST_TYPES = ['holiday', 'absence', 'cover', 'overtime', 'offer'];
export const DECIDED_STATUSES = ['approved', 'declined', 'cancelled'];
export const LEAVE_TYPES = ['holiday', 'absence'];
export const ABSENCE_KINDS = ['sickness', 'other'];

/** Returns true for a holiday or an absence, whatever its status. */
export function isLeaveRequest({ type }) {
  return LEAVE_TYPES.includes(type);
}

/** Returns the `absenceKind` to store for leave input: null for a holiday. */
export function getAbsenceKind({ type, absenceKind }) {
  return type === 'absence' ? absenceKind : null;
}

/** Returns true while a cover request waits for the colleague whom it names. */
export function isAwaitingColleague({ status, coverMemberId, coverAcceptedAt }) {
  return status === 'pending' && Boolean(coverMemberId) && !coverAcceptedAt;
}

/** Returns the request's `type`, or `swap` for a cover request with a shift in return. */
export function getRequestKind({ type, swapShiftId }) {
  return swapShiftId ? 'swap' : type;
}

/**
 * Returns a pending request of `member`, with defaults for the omitted fields.
 * @param {import('../entities.js').Member} member
 * @param {object} fields At least `id`, `type`, `createdAt` and a period.
 * @returns {import('./entities.js').Request}
 */
export function createRequest(member, fields) {
  return {
    memberId: member.id,
    memberName: member.name,
    status: 'pending',
    departmentIds: member.departmentIds,
    hours: null,
    reason: '',
    absenceKind: null,
    shiftCount: 0,
    displacedShiftIds: [],
    shiftId: null,
    shiftName: null,
    coverMemberId: null,
    coverMemberName: null,
    coverAcceptedAt: null,
    swapShiftId: null,
    swapShiftName: null,
    swapShiftDate: null,
    createdBy: member.id,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    decisionNote: '',
    closeCause: null,
    ...fields,
  };
}

/** Returns the fields that a cover request or an offer copies from its shift and its swap shift. */
export function getRequestShiftFields(shift, swapShift) {
  return {
    shiftId: shift.id,
    shiftName: shift.name,
    departmentIds: [...new Set([shift.departmentId, (swapShift ?? shift).departmentId])],
    isAllDay: false,
    from: shift.start,
    to: shift.end,
    fromDate: shift.startDate,
    toDate: shift.startDate,
    fromTime: shift.startTime,
    toTime: shift.endTime,
    ...(swapShift && {
      swapShiftId: swapShift.id,
      swapShiftName: swapShift.name,
      swapShiftDate: swapShift.startDate,
    }),
  };
}

/** Returns the parameters with which notifications and audit entries name a request: no reason. */
export function getRequestMessageParams(request) {
  const { memberName, fromDate, toDate, shiftName, hours, coverMemberName } = request;
  return {
    context: getRequestKind(request),
    memberName,
    fromDate,
    toDate,
    shiftName,
    hours,
    coverMemberName,
  };
}

function listShiftIds({ shiftId, swapShiftId }) {
  return [shiftId, swapShiftId].filter(Boolean);
}

function isDuplicate(request, other) {
  if (request.shiftId) {
    const otherShiftIds = other.status === 'pending' ? listShiftIds(other) : [];
    return listShiftIds(request).some((shiftId) => otherShiftIds.includes(shiftId));
  }
  if (other.type !== request.type || !['pending', 'approved'].includes(other.status)) return false;
  if (request.type === 'overtime') {
    return (
      other.fromDate === request.fromDate &&
      other.hours === request.hours &&
      other.departmentIds[0] === request.departmentIds[0]
    );
  }
  // Leave with times may overlap whole days: it is how to take off the night that runs into them.
  return (
    other.isAllDay === request.isAllDay &&
    doIntervalsOverlap(
      { start: request.from, end: request.to },
      { start: other.from, end: other.to },
    )
  );
}

/**
 * Returns the live request among `memberRequests` that `request` would repeat, or undefined.
 * @param {import('./entities.js').Request} request
 * @param {import('./entities.js').Request[]} memberRequests Other requests of the same member.
 */
export function findDuplicateRequest(request, memberRequests) {
  return memberRequests.find((other) => isDuplicate(request, other));
}
