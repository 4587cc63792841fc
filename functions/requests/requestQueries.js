import { classifyLeaveShifts, getLeaveShiftRange } from '@rotaline/domain';

import { listMemberShifts, loadSchedules } from '../roster/index.js';

export function isPublished(shift) {
  return shift.status === 'published';
}

/** Returns a query for the active members with `appRole`. */
export function createActiveRoleQuery(store, appRole) {
  return store
    .getCollection('members')
    .where('status', '==', 'active')
    .where('appRole', '==', appRole);
}

/** Returns a query for the requests with `status`. */
export function createRequestStatusQuery(store, status) {
  return store.getCollection('requests').where('status', '==', status);
}

/** Returns the departments' approved requests whose dates overlap [fromDate, toDate]. */
export function listApprovedRequests({ store }, { departmentIds, fromDate, toDate }) {
  // Ordering by toDate first keeps past requests, which accumulate, out of the index scan.
  const query = createRequestStatusQuery(store, 'approved')
    .where('toDate', '>=', fromDate)
    .where('fromDate', '<=', toDate)
    .orderBy('toDate')
    .orderBy('fromDate');
  return store.listDocumentsIn(query, 'departmentIds', 'array-contains-any', departmentIds);
}

/** Returns `classifyLeaveShifts` of the requester's stored shifts, and the request's `shiftCount`. */
export async function loadLeaveShifts(context, request) {
  const shifts = await listMemberShifts(context, {
    memberIds: [request.memberId],
    ...getLeaveShiftRange(request),
  });
  const leaveShifts = classifyLeaveShifts(request, shifts, context.now);
  return { ...leaveShifts, shiftCount: leaveShifts.affectedShifts.filter(isPublished).length };
}

/** Returns the schedules around `shift` of the departments' members, removed ones excepted. */
export async function loadDepartmentSchedules(context, { shift, departmentIds, constraints }) {
  const { store } = context;
  const members = await store.listDocumentsIn(
    store.getCollection('members'),
    'departmentIds',
    'array-contains-any',
    departmentIds,
  );
  const schedules = await loadSchedules(context, {
    members: members.filter((member) => member.status !== 'removed'),
    fromDate: shift.startDate,
    toDate: shift.startDate,
    constraints,
  });
  return [...schedules.values()];
}

/** Returns `schedule` as a worker may know it. A verdict that counted drafts would reveal them. */
export function excludeDrafts(schedule) {
  return { ...schedule, assignedShifts: schedule.assignedShifts.filter(isPublished) };
}
