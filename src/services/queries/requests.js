import { DECIDED_STATUSES, LEAVE_TYPES, REQUEST_TYPES } from '@rotaline/domain';
import { chunk } from 'es-toolkit';
import { limit, orderBy, query, where } from 'firebase/firestore';

import { createChunkedQueries } from '../documents';

// Firestore allows 30 disjunctions in a query: 2 departments × 5 types × 3 statuses.
const HISTORY_DEPARTMENT_CHUNK_SIZE = 2;

function createOwnQuery({ getCollection, member }, ...constraints) {
  return query(getCollection('requests'), where('memberId', '==', member.id), ...constraints);
}

function createDepartmentQuery({ getCollection }, departmentIds, ...constraints) {
  return query(
    getCollection('requests'),
    where('departmentIds', 'array-contains-any', departmentIds),
    ...constraints,
  );
}

export function createLatestOwnRequestsQuery(scope, limitCount) {
  return createOwnQuery(scope, orderBy('createdAt', 'desc'), limit(limitCount));
}

export function createOwnPendingRequestsQuery(scope) {
  return createOwnQuery(scope, where('status', '==', 'pending'));
}

/** Selects the pending cover requests that name the member. */
export function createIncomingCoverQuery({ getCollection, member }) {
  return query(
    getCollection('requests'),
    where('type', '==', 'cover'),
    where('coverMemberId', '==', member.id),
    where('status', '==', 'pending'),
  );
}

/** A manager's query has no department filter, so it includes people who are in no department. */
export function createPendingRequestQueries(scope) {
  const isPending = where('status', '==', 'pending');
  if (scope.member.appRole === 'manager')
    return [query(scope.getCollection('requests'), isPending)];
  return createChunkedQueries(scope.member.departmentIds, (ids) =>
    createDepartmentQuery(scope, ids, isPending),
  );
}

/** Selects decided requests. Both filters are always present, so that one index serves every selection. */
export function createRequestHistoryQueries(scope, { isOwn, type, status }) {
  const filters = [
    where('type', 'in', type ? [type] : REQUEST_TYPES),
    where('status', 'in', status ? [status] : DECIDED_STATUSES),
  ];
  if (isOwn) return [createOwnQuery(scope, ...filters)];
  if (scope.member.appRole === 'manager')
    return [query(scope.getCollection('requests'), ...filters)];
  return chunk(scope.member.departmentIds, HISTORY_DEPARTMENT_CHUNK_SIZE).map((ids) =>
    createDepartmentQuery(scope, ids, ...filters),
  );
}

export function createLatestHistoryQueries(scope, selection, limitCount) {
  return createRequestHistoryQueries(scope, selection).map((historyQuery) =>
    query(historyQuery, orderBy('decidedAt', 'desc'), limit(limitCount)),
  );
}

/** Selects the approved leave that overlaps the range: the member's own when `departmentIds` is null. */
export function createLeaveQueries(scope, { departmentIds, fromDate, toDate }) {
  return LEAVE_TYPES.flatMap((type) => {
    const constraints = [
      where('type', '==', type),
      where('status', '==', 'approved'),
      where('toDate', '>=', fromDate),
      where('fromDate', '<=', toDate),
      orderBy('toDate'),
      orderBy('fromDate'),
    ];
    if (departmentIds === null) return [createOwnQuery(scope, ...constraints)];
    return createChunkedQueries(departmentIds, (ids) =>
      createDepartmentQuery(scope, ids, ...constraints),
    );
  });
}
