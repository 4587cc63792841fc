import { DomainError } from '@rotaline/domain';
import { doc, getDocFromServer, query, where } from 'firebase/firestore';

import { createChunkedQueries, parseDocument } from '../documents';

// Above this many members, one unfiltered listener costs less than a listener per 30 members.
const MAX_FILTERED_MEMBER_COUNT = 300;

/** Selects at least the members' shifts, in every department, that start in [fromDate, toDate]. */
export function createMemberShiftQueries({ getCollection }, { memberIds, fromDate, toDate }) {
  const rangeQuery = query(
    getCollection('shifts'),
    where('startDate', '>=', fromDate),
    where('startDate', '<=', toDate),
  );
  if (memberIds.length > MAX_FILTERED_MEMBER_COUNT) return [rangeQuery];
  return createChunkedQueries(memberIds, (ids) =>
    query(rangeQuery, where('memberIds', 'array-contains-any', ids)),
  );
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
