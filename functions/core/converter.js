import { isInstantField } from '@rotaline/domain';
import { Timestamp } from 'firebase-admin/firestore';

/** Converts epoch milliseconds for a query filter on an instant field. */
export function toTimestamp(instant) {
  return Timestamp.fromMillis(instant);
}

/** Returns `fields` without `id`, and with top-level instants as Timestamps. */
export function toDocumentData(fields) {
  const data = {};
  for (const [name, value] of Object.entries(fields)) {
    if (name === 'id') continue;
    const isInstant = typeof value === 'number' && isInstantField(name);
    data[name] = isInstant ? toTimestamp(value) : value;
  }
  return data;
}

function toEntity(snapshot) {
  const entity = { id: snapshot.id };
  for (const [name, value] of Object.entries(snapshot.data())) {
    entity[name] = value instanceof Timestamp ? value.toMillis() : value;
  }
  return entity;
}

export const entityConverter = { toFirestore: toDocumentData, fromFirestore: toEntity };
