import { query, where } from 'firebase/firestore';

export function createSkillsQuery({ getCollection }) {
  return getCollection('skills');
}

export function createAvailabilityQuery({ getCollection }, memberId) {
  return query(getCollection('availability'), where('memberId', '==', memberId));
}

export function createMembersByEmailQuery({ getCollection }, email) {
  return query(getCollection('members'), where('email', '==', email));
}
