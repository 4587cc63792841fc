import { createRequestStatusQuery, toTimestamp } from '../core/index.js';

/** Returns the member's requests that have one of `statuses` and end after the instant `from`. */
export async function listMemberRequests(store, { memberId, from }, statuses) {
  const requestLists = await Promise.all(
    statuses.map((status) =>
      store.listDocuments(
        createRequestStatusQuery(store, status)
          .where('memberId', '==', memberId)
          .where('to', '>', toTimestamp(from)),
      ),
    ),
  );
  return requestLists.flat();
}
