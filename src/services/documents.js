import { MAX_DISJUNCTION_COUNT } from '@rotaline/domain';
import { chunk, mapValues } from 'es-toolkit';
import { collection, Timestamp } from 'firebase/firestore';

/** Returns the argument of every query builder: the organisation's collections and the reader. */
export function createQueryScope(firestore, member) {
  return {
    firestore,
    orgId: member.orgId,
    member,
    getCollection: (collectionName) => collection(firestore, 'orgs', member.orgId, collectionName),
  };
}

/** Returns one query per 30 values, which is Firestore's limit for `in` and `array-contains-any`. */
export function createChunkedQueries(values, createQuery) {
  return chunk(values, MAX_DISJUNCTION_COUNT).map((valueChunk) => createQuery(valueChunk));
}

/** Returns the entity in a document snapshot, with its Timestamps in epoch milliseconds. */
export function parseDocument(snapshot) {
  const fields = mapValues(snapshot.data(), (value) =>
    value instanceof Timestamp ? Math.round(value.toMillis()) : value,
  );
  return { ...fields, id: snapshot.id };
}
