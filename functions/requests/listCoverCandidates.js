import {
  addDays,
  getRecentOvertimeRange,
  getScheduleRange,
  getShiftDateRange,
  MAX_DISJUNCTION_COUNT,
  rankCoverCandidates,
} from '@rotaline/domain';
import { chunk, intersection, pick, sum, uniqBy } from 'es-toolkit';

import {
  createRequestStatusQuery,
  listApprovedRequests,
  listSiteDepartments,
} from '../core/index.js';
import { getEditableShift, listDepartmentSchedules, listMemberShifts } from '../roster/index.js';

const MAX_WHOLE_SITE_MEMBER_COUNT = 300;

async function listSiteDepartmentIds({ store }, departmentId) {
  const { siteId } = await store.getDocument('departments', departmentId);
  const departments = await listSiteDepartments(store, siteId);
  return departments.map(({ id }) => id);
}

async function countDepartmentMembers({ store }, departmentIds) {
  const counts = await Promise.all(
    chunk(departmentIds, MAX_DISJUNCTION_COUNT).map((ids) =>
      store.countDocuments(
        store.getCollection('members').where('departmentIds', 'array-contains-any', ids),
      ),
    ),
  );
  return sum(counts);
}

// A large site is searched in full only on request, so that the usual cost does not grow with it.
async function selectDepartments(context, shift, isWholeSite) {
  const siteDepartmentIds = await listSiteDepartmentIds(context, shift.departmentId);
  const includesAll =
    isWholeSite ||
    (await countDepartmentMembers(context, siteDepartmentIds)) <= MAX_WHOLE_SITE_MEMBER_COUNT;
  const departmentIds = includesAll
    ? siteDepartmentIds
    : intersection(siteDepartmentIds, [shift.departmentId, ...context.caller.departmentIds]);
  return { departmentIds, isPartial: departmentIds.length < siteDepartmentIds.length };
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
 * @returns {Promise<object>} The result of `rankCoverCandidates`, with `displacingLeave` (who is
 *   off, without a reason) and `isPartial` (whether some of the site's departments were left out).
 */
export async function listCoverCandidates(context, { shiftId, isWholeSite }) {
  const { store } = context;
  const [shift, constraints, { timeZone }] = await Promise.all([
    getEditableShift(context, shiftId),
    store.getConstraints(),
    store.getOrganisation(),
  ]);
  const { departmentIds, isPartial } = await selectDepartments(context, shift, isWholeSite);
  const [schedules, requests, displacingLeave] = await Promise.all([
    listDepartmentSchedules(context, { ...getShiftDateRange([shift]), departmentIds, constraints }),
    listApprovedRequests(store, { departmentIds, ...getRecentOvertimeRange(shift) }),
    listDisplacingLeave(context, shift),
  ]);
  const shifts = await listRecentShifts(context, { shift, schedules, constraints });
  const history = { shifts, requests, constraints, timeZone };
  return { ...rankCoverCandidates({ shift, schedules, history }), displacingLeave, isPartial };
}
