import { query, where } from 'firebase/firestore';

export function createClosuresQuery({ getCollection }, fromDate) {
  return query(getCollection('departmentClosures'), where('toDate', '>=', fromDate));
}
