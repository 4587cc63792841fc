import { query, Timestamp, where } from 'firebase/firestore';

import { createChunkedQueries } from '../documents';

/**
 * Selects the audit entries in [from, to) that the reader may see. Every filter is optional. A query
 * takes one array filter, so `memberId` is ignored when `shiftId` is set.
 */
export function createAuditQueries({ getCollection, member }, { from, to, shiftId, memberId }) {
  const filters = [];
  if (from) filters.push(where('at', '>=', Timestamp.fromMillis(from)));
  if (to) filters.push(where('at', '<', Timestamp.fromMillis(to)));
  if (shiftId) filters.push(where('shiftIds', 'array-contains', shiftId));
  else if (memberId) filters.push(where('memberIds', 'array-contains', memberId));

  const filteredQuery = query(getCollection('auditEntries'), ...filters);
  if (member.appRole === 'manager') return [filteredQuery];
  return createChunkedQueries(member.departmentIds, (ids) =>
    query(filteredQuery, where('departmentId', 'in', ids)),
  );
}
