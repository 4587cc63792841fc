import { limit, query, where } from 'firebase/firestore';

import { createChunkedQueries } from '../documents';

/** Selects at most one shift per query, which is enough to tell whether any exists. */
export function createShiftSampleQueries({ getCollection }, departmentIds) {
  return createChunkedQueries(departmentIds, (ids) =>
    query(getCollection('shifts'), where('departmentId', 'in', ids), limit(1)),
  );
}

/** Selects at most two members, which is enough to tell whether the reader is the only one. */
export function createMemberSampleQuery({ getCollection }) {
  return query(getCollection('members'), limit(2));
}
