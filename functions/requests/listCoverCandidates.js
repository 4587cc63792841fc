import {
  addDays,
  getRecentOvertimeRange,
  getScheduleRange,
  rankCoverCandidates,
} from '@rotaline/domain';
import { pick, uniqBy } from 'es-toolkit';

import { getEditableShift, listMemberShifts } from '../roster/index.js';
import {
  createRequestStatusQuery,
  listApprovedRequests,
  loadDepartmentSchedules,
} from './requestQueries.js';

async function listSiteDepartmentIds({ store }, departmentId) {
  const { siteId } = await store.getDocument('departments', departmentId);
  const departments = await store.listDocuments(
    store.getCollection('departments').where('siteId', '==', siteId),
  );
  return departments.map(({ id }) => id);
}

async function listDisplacingLeave({ store }, shift) {
  const requests = await store.listDocuments(
    createRequestStatusQuery(store, 'approved').where(
      'displacedShiftIds',
      'array-contains',
      shift.id,
    ),
  );
  return requests
    .filter(({ memberId }) => !shift.memberIds.includes(memberId))
    .map((request) => pick(request, ['id', 'memberName', 'type']));
}

// The schedules already hold the most recent shifts, so only the earlier ones are read.
async function listRecentShifts(context, { shift, schedules, constraints }) {
  const scheduleRange = getScheduleRange({
    fromDate: shift.startDate,
    toDate: shift.startDate,
    constraints,
  });
  const earlierShifts = await listMemberShifts(context, {
    memberIds: schedules.map(({ member }) => member.id),
    fromDate: getRecentOvertimeRange(shift).fromDate,
    toDate: addDays(scheduleRange.fromDate, -1),
  });
  return uniqBy(
    [...earlierShifts, ...schedules.flatMap(({ assignedShifts }) => assignedShifts)],
    ({ id }) => id,
  );
}

/**
 * Ranks the people of the shift's site as cover for it. The number of queries is bounded.
 * @returns {Promise<{ eligibleCandidates: object[], blockedCandidates: object[], displacingLeave: object[] }>}
 *   `displacingLeave` names who is off, without a reason.
 */
export async function listCoverCandidates(context, { shiftId }) {
  const { store } = context;
  const [shift, constraints, { timeZone }] = await Promise.all([
    getEditableShift(context, shiftId),
    store.getConstraints(),
    store.getOrganisation(),
  ]);
  const departmentIds = await listSiteDepartmentIds(context, shift.departmentId);
  const [schedules, requests, displacingLeave] = await Promise.all([
    loadDepartmentSchedules(context, { shift, departmentIds, constraints }),
    listApprovedRequests(context, { departmentIds, ...getRecentOvertimeRange(shift) }),
    listDisplacingLeave(context, shift),
  ]);
  const shifts = await listRecentShifts(context, { shift, schedules, constraints });
  const history = { shifts, requests, constraints, timeZone };
  return { ...rankCoverCandidates({ shift, schedules, history }), displacingLeave };
}
