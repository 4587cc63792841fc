import { addDays, DomainError, getWeekRange, MAX_FILTERED_MEMBER_COUNT } from '@rotaline/domain';
import {
  doc,
  documentId,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { createChunkedQueries, parseDocument } from '../documents';

const UPCOMING_SHIFT_LIMIT = 20;
const SWAP_SHIFT_LIMIT = 40;

function createRangeQuery({ getCollection }, { fromDate, toDate }, ...filters) {
  return query(
    getCollection('shifts'),
    ...filters,
    where('startDate', '>=', fromDate),
    where('startDate', '<=', toDate),
  );
}

function createPublishedShiftsQuery({ getCollection }, fromDate, ...constraints) {
  return query(
    getCollection('shifts'),
    where('status', '==', 'published'),
    where('startDate', '>=', fromDate),
    orderBy('startDate'),
    ...constraints,
  );
}

// A null `departmentIds` selects every department with one listener, not one per 30 departments.
function filterByDepartments(shiftQuery, departmentIds) {
  if (departmentIds === null) return [shiftQuery];
  return createChunkedQueries(departmentIds, (ids) =>
    query(shiftQuery, where('departmentId', 'in', ids)),
  );
}

export function createDepartmentShiftQueries(scope, range, departmentIds) {
  return filterByDepartments(createRangeQuery(scope, range), departmentIds);
}

export function createDepartmentWeekQueries(scope, weekStartDate, departmentIds) {
  return createDepartmentShiftQueries(scope, getWeekRange(weekStartDate), departmentIds);
}

/** Selects the published shifts of the worker's departments, and those the worker is on. */
export function createWorkerWeekQueries(scope, weekStartDate) {
  const { member } = scope;
  return [
    ...createDepartmentWeekQueries(scope, weekStartDate, member.departmentIds),
    createRangeQuery(
      scope,
      getWeekRange(weekStartDate),
      where('memberIds', 'array-contains', member.id),
    ),
  ].map((weekQuery) => query(weekQuery, where('status', '==', 'published')));
}

/** Selects a member's next published shifts, from yesterday's night shift onwards. */
export function createUpcomingShiftsQuery(scope, { today, memberId = scope.member.id }) {
  return createPublishedShiftsQuery(
    scope,
    addDays(today, -1),
    where('memberIds', 'array-contains', memberId),
    limit(UPCOMING_SHIFT_LIMIT),
  );
}

export function createPublishedMemberShiftsQuery(scope, { memberId, fromDate, toDate }) {
  return createPublishedShiftsQuery(
    scope,
    fromDate,
    where('memberIds', 'array-contains', memberId),
    where('startDate', '<=', toDate),
  );
}

/** Selects at least the members' shifts, in every department, that start in [fromDate, toDate]. */
export function createMemberShiftQueries(scope, { memberIds, fromDate, toDate }) {
  const rangeQuery = createRangeQuery(scope, { fromDate, toDate });
  if (memberIds.length > MAX_FILTERED_MEMBER_COUNT) return [rangeQuery];
  return createChunkedQueries(memberIds, (ids) =>
    query(rangeQuery, where('memberIds', 'array-contains-any', ids)),
  );
}

/** Selects a colleague's next shifts in the reader's departments, which are all that a worker may read. */
export function createColleagueShiftQueries(scope, { colleagueId, today }) {
  const shiftQuery = createPublishedShiftsQuery(
    scope,
    today,
    where('memberIds', 'array-contains', colleagueId),
    limit(SWAP_SHIFT_LIMIT),
  );
  return filterByDepartments(shiftQuery, scope.member.departmentIds);
}

/** Selects the departments' open shifts, from yesterday's night shift onwards. */
export function createOpenShiftQueries(scope, { departmentIds, today, limitCount }) {
  const shiftQuery = createPublishedShiftsQuery(
    scope,
    addDays(today, -1),
    where('isOpen', '==', true),
    limit(limitCount),
  );
  return filterByDepartments(shiftQuery, departmentIds);
}

export function createShiftIdQueries({ getCollection }, shiftIds) {
  return createChunkedQueries(shiftIds, (ids) =>
    query(getCollection('shifts'), where(documentId(), 'in', ids)),
  );
}

/** Selects at most one shift per query, which is enough to tell whether any exists. */
export function createShiftSampleQueries({ getCollection }, departmentIds) {
  return filterByDepartments(query(getCollection('shifts'), limit(1)), departmentIds);
}

/** The rules admit the query only with its `departmentId` filter. */
export function createAssignmentsQuery({ getCollection }, shift) {
  return query(
    getCollection('assignments'),
    where('departmentId', '==', shift.departmentId),
    where('shiftId', '==', shift.id),
  );
}

export async function fetchShift({ getCollection }, shiftId) {
  const snapshot = await getDocFromServer(doc(getCollection('shifts'), shiftId));
  if (!snapshot.exists())
    throw new DomainError('notFound', `shifts has no document with id ${shiftId}`);
  return parseDocument(snapshot);
}
