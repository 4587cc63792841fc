import {
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

const WRITE_BATCH_SIZE = 400;

function createOwnQuery({ getCollection, member }, ...constraints) {
  return query(getCollection('notifications'), where('memberId', '==', member.id), ...constraints);
}

export function createFeedQuery(scope, maxCount) {
  return createOwnQuery(scope, orderBy('createdAt', 'desc'), limit(maxCount));
}

export function createUnreadQuery(scope, maxCount) {
  return createOwnQuery(scope, where('readAt', '==', null), limit(maxCount));
}

export function markNotificationRead({ getCollection }, notificationId, now) {
  return updateDoc(doc(getCollection('notifications'), notificationId), {
    readAt: Timestamp.fromMillis(now),
  });
}

export async function markAllNotificationsRead(scope, now) {
  const { docs } = await getDocsFromServer(createUnreadQuery(scope, WRITE_BATCH_SIZE));
  const batch = writeBatch(scope.firestore);
  for (const { ref } of docs) batch.update(ref, { readAt: Timestamp.fromMillis(now) });
  await batch.commit();
  if (docs.length === WRITE_BATCH_SIZE) await markAllNotificationsRead(scope, now);
}
