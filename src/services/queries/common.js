import { addDays, getWeekRange } from '@rotaline/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';

import { createChunkedQueries } from '../documents';

const OWN_SHIFT_LIMIT = 20;

function createRangeQuery({ getCollection }, { fromDate, toDate }, ...filters) {
  return query(
    getCollection('shifts'),
    ...filters,
    where('startDate', '>=', fromDate),
    where('startDate', '<=', toDate),
  );
}

export function createDepartmentShiftQueries(scope, range, departmentIds) {
  return createChunkedQueries(departmentIds, (ids) =>
    createRangeQuery(scope, range, where('departmentId', 'in', ids)),
  );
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

/** Selects the member's next published shifts, from yesterday's night shift onwards. */
export function createOwnShiftsQuery({ getCollection, member }, today) {
  return query(
    getCollection('shifts'),
    where('memberIds', 'array-contains', member.id),
    where('status', '==', 'published'),
    where('startDate', '>=', addDays(today, -1)),
    orderBy('startDate'),
    limit(OWN_SHIFT_LIMIT),
  );
}

export function createClosuresQuery({ getCollection }, fromDate) {
  return query(getCollection('departmentClosures'), where('toDate', '>=', fromDate));
}

/** Selects the members of `departmentIds`, or every member when it is null. */
export function createMemberQueries({ getCollection }, departmentIds) {
  if (departmentIds === null) return [getCollection('members')];
  return createChunkedQueries(departmentIds, (ids) =>
    query(getCollection('members'), where('departmentIds', 'array-contains-any', ids)),
  );
}
