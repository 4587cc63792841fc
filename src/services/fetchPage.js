import { orderBy as sortByKeys, uniqBy } from 'es-toolkit';
import { getDocsFromServer, limit, orderBy, query, startAfter } from 'firebase/firestore';

import { parseDocument } from './documents';

/**
 * Returns the `pageSize` entities after `cursor` in the merged `queries`, in descending order of
 * `orderByField`. `nextCursor` is null on the last page.
 */
export async function fetchPage({ queries, orderByField, pageSize, cursor }) {
  const pageConstraints = [
    orderBy(orderByField, 'desc'),
    ...(cursor ? [startAfter(cursor)] : []),
    limit(pageSize),
  ];
  const results = await Promise.all(
    queries.map((baseQuery) => getDocsFromServer(query(baseQuery, ...pageConstraints))),
  );
  const rows = uniqBy(
    results.flatMap((result) => result.docs),
    (snapshot) => snapshot.id,
  ).map((snapshot) => ({ snapshot, entity: parseDocument(snapshot) }));
  // Firestore breaks ties by document id, and the shared cursor needs the same order.
  const pageRows = sortByKeys(
    rows,
    [({ entity }) => entity[orderByField], ({ entity }) => entity.id],
    ['desc', 'desc'],
  ).slice(0, pageSize);
  return {
    entities: pageRows.map(({ entity }) => entity),
    nextCursor: pageRows.length === pageSize ? pageRows.at(-1).snapshot : null,
  };
}
