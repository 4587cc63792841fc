import { limit, query } from 'firebase/firestore';

export function createAnyShiftQuery({ getCollection }) {
  return query(getCollection('shifts'), limit(1));
}
