import { limit, query, where } from 'firebase/firestore';

import { createChunkedQueries } from '../documents';

export function createSkillsQuery({ getCollection }) {
  return getCollection('skills');
}

export function createAvailabilityQuery({ getCollection }, memberId) {
  return query(getCollection('availability'), where('memberId', '==', memberId));
}

export function createMembersByEmailQuery({ getCollection }, email) {
  return query(getCollection('members'), where('email', '==', email));
}

/** Selects the members of `departmentIds`, or every member when it is null. */
export function createMemberQueries({ getCollection }, departmentIds) {
  if (departmentIds === null) return [getCollection('members')];
  return createChunkedQueries(departmentIds, (ids) =>
    query(getCollection('members'), where('departmentIds', 'array-contains-any', ids)),
  );
}

/** Selects at most two members, which is enough to tell whether the reader is the only one. */
export function createMemberSampleQuery({ getCollection }) {
  return query(getCollection('members'), limit(2));
}
