import { addDays, getDayStart, getWeekStartDate } from '@rotaline/domain';
import { difference, uniqBy } from 'es-toolkit';
import pMap from 'p-map';

import { createRequestStatusQuery, listDepartmentMembers, toTimestamp } from '../core/index.js';
import { createShiftRangeQuery } from '../roster/index.js';

// From this share of the organisation's departments, one query over all shifts is cheaper than
// following each department's members into the other departments.
const FULL_SCAN_DEPARTMENT_SHARE = 0.25;
const DEPARTMENT_CONCURRENCY = 4;

const SHIFT_FIELD_MASK = [
  'departmentId',
  'status',
  'startDate',
  'start',
  'end',
  'breakMinutes',
  'requiredCount',
  'memberIds',
  'overrideCount',
];
const REQUEST_FIELD_MASK = [
  'memberId',
  'type',
  'status',
  'departmentIds',
  'from',
  'to',
  'isAllDay',
  'hours',
  'displacedShiftIds',
];

function mergeEntities(entityLists) {
  return uniqBy(entityLists.flat(), (entity) => entity.id);
}

/** Returns the query for the approved requests that can touch a shift starting in the range. */
export function createApprovedRequestQuery(store, { fromDate, toDate, timeZone }) {
  const getMidnight = (date) => toTimestamp(getDayStart(date, timeZone));
  return createRequestStatusQuery(store, 'approved')
    .where('to', '>', getMidnight(fromDate))
    .where('from', '<', getMidnight(addDays(toDate, 2)))
    .orderBy('to')
    .orderBy('from');
}

async function loadDepartmentShifts(store, shiftQuery, departmentId) {
  const shifts = await store.listDocuments(shiftQuery.where('departmentId', '==', departmentId));
  const otherDepartmentShifts = await store.listDocumentsIn(
    shiftQuery
      .where('departmentId', '!=', departmentId)
      .orderBy('startDate')
      .orderBy('departmentId'),
    'memberIds',
    'array-contains-any',
    shifts.flatMap((shift) => shift.memberIds),
  );
  return [...shifts, ...otherDepartmentShifts];
}

async function loadSelectedDepartments(store, { shiftQuery, requestQuery, departmentIds }) {
  const [shiftLists, departmentMembers, departmentRequests] = await Promise.all([
    pMap(departmentIds, (departmentId) => loadDepartmentShifts(store, shiftQuery, departmentId), {
      concurrency: DEPARTMENT_CONCURRENCY,
    }),
    listDepartmentMembers(store, departmentIds),
    store.listDocumentsIn(requestQuery, 'departmentIds', 'array-contains-any', departmentIds),
  ]);
  const shifts = mergeEntities(shiftLists);
  const selectedShifts = shifts.filter((shift) => departmentIds.includes(shift.departmentId));
  const departmentMemberIds = departmentMembers.map((member) => member.id);
  const assignedMemberIds = selectedShifts.flatMap((shift) => shift.memberIds);

  // The leave of a borrowed or transferred member carries other departments' ids.
  const otherRequestLists = await Promise.all([
    store.listDocumentsIn(requestQuery, 'memberId', 'in', assignedMemberIds),
    store.listDocumentsIn(
      store.getCollection('requests'),
      'displacedShiftIds',
      'array-contains-any',
      selectedShifts.map((shift) => shift.id),
    ),
  ]);
  const requests = mergeEntities([departmentRequests, ...otherRequestLists]);
  const memberIds = [...assignedMemberIds, ...requests.map((request) => request.memberId)];
  const otherMembers = await store.getDocuments(
    'members',
    difference(memberIds, departmentMemberIds),
  );
  return { shifts, requests, members: [...departmentMembers, ...otherMembers] };
}

async function loadAllDepartments(store, { shiftQuery, requestQuery }) {
  const [shifts, requests, members] = await Promise.all([
    store.listDocuments(shiftQuery),
    store.listDocuments(requestQuery),
    store.listDocuments(store.getCollection('members')),
  ]);
  return { shifts, requests, members };
}

/**
 * Loads the `shifts`, `requests` and `members` that `buildReport` needs. It reads no assignment.
 * @param {object} store
 * @param {object} selection `departmentIds`, `fromDate`, `toDate`, `timeZone`, and the
 *   organisation's `departmentCount`.
 */
export function loadReportData(
  store,
  { departmentIds, departmentCount, fromDate, toDate, timeZone },
) {
  // Overtime in the range depends on the hours since Monday, but not on later ones.
  const range = { fromDate: getWeekStartDate(fromDate), toDate, timeZone };
  const shiftQuery = createShiftRangeQuery(store, range).select(...SHIFT_FIELD_MASK);
  const requestQuery = createApprovedRequestQuery(store, range).select(...REQUEST_FIELD_MASK);
  return departmentIds.length >= departmentCount * FULL_SCAN_DEPARTMENT_SHARE
    ? loadAllDepartments(store, { shiftQuery, requestQuery })
    : loadSelectedDepartments(store, { shiftQuery, requestQuery, departmentIds });
}
