import {
  DAY_MS,
  getEpochDay,
  getScheduleRange,
  groupShiftsByMember,
  isLeaveRequest,
} from '@rotaline/domain';
import { groupBy, pick } from 'es-toolkit';

import { createRequestStatusQuery, listDepartmentMembers, toTimestamp } from '../core/index.js';
import { listMemberShifts, shouldFilterByMember } from './shiftQueries.js';

const LEAVE_PERIOD_FIELD_NAMES = ['id', 'memberId', 'from', 'to', 'isAllDay'];

async function listMemberDocuments(store, query, memberIds) {
  return (await shouldFilterByMember(store, query, memberIds.length))
    ? store.listDocumentsIn(query, 'memberId', 'in', memberIds)
    : store.listDocuments(query);
}

async function listLeavePeriods(store, memberIds, fromDate) {
  // UTC midnight of the previous day precedes the start of fromDate in every time zone.
  const earliestInstant = (getEpochDay(fromDate) - 1) * DAY_MS;
  const query = createRequestStatusQuery(store, 'approved').where(
    'to',
    '>',
    toTimestamp(earliestInstant),
  );
  const requests = await listMemberDocuments(store, query, memberIds);
  return requests.filter(isLeaveRequest).map((request) => pick(request, LEAVE_PERIOD_FIELD_NAMES));
}

/**
 * Loads what `findViolations` needs to check `members` for shifts that start in [fromDate, toDate]:
 * `findViolations({ shift, ...schedules.get(memberId) })`. A leave period's `id` is its request's.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ members: object[], fromDate: string, toDate: string, constraints: object }} selection
 * @param {boolean} [selection.includesAvailability] False when the caller ignores warnings.
 * @param {string[]} [selection.shiftFieldNames] Reads only these fields of each shift.
 * @returns {Promise<Map<string, { member, assignedShifts, leavePeriods, availability, constraints }>>}
 */
export async function loadSchedules(
  context,
  { members, fromDate, toDate, constraints, includesAvailability = true, shiftFieldNames },
) {
  const { store } = context;
  const memberIds = members.map((member) => member.id);
  const [shifts, leavePeriods, availability] = await Promise.all([
    listMemberShifts(context, {
      memberIds,
      fieldNames: shiftFieldNames,
      ...getScheduleRange({ fromDate, toDate, constraints }),
    }),
    listLeavePeriods(store, memberIds, fromDate),
    includesAvailability
      ? listMemberDocuments(store, store.getCollection('availability'), memberIds)
      : [],
  ]);

  const shiftsByMemberId = groupShiftsByMember(shifts, memberIds);
  const leaveByMemberId = groupBy(leavePeriods, (period) => period.memberId);
  const availabilityByMemberId = groupBy(availability, (row) => row.memberId);
  return new Map(
    members.map((member) => [
      member.id,
      {
        member,
        assignedShifts: shiftsByMemberId.get(member.id),
        leavePeriods: leaveByMemberId[member.id] ?? [],
        availability: availabilityByMemberId[member.id] ?? [],
        constraints,
      },
    ]),
  );
}

/**
 * Returns the schedules of the departments' members, removed ones excepted.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ departmentIds: string[], fromDate: string, toDate: string, constraints: object }} selection
 */
export async function listDepartmentSchedules(context, { departmentIds, ...selection }) {
  const members = await listDepartmentMembers(context.store, departmentIds);
  const schedules = await loadSchedules(context, {
    ...selection,
    members: members.filter((member) => member.status !== 'removed'),
  });
  return [...schedules.values()];
}

/** Returns `schedule` as a worker may know it. A result that counted drafts would reveal them. */
export function excludeDrafts(schedule) {
  const assignedShifts = schedule.assignedShifts.filter(({ status }) => status === 'published');
  return { ...schedule, assignedShifts };
}
