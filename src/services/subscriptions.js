import { uniqBy } from 'es-toolkit';
import { onSnapshot } from 'firebase/firestore';

import { parseDocument } from './documents';

// An unreachable Firestore reports no error: it delivers an empty or partial snapshot with
// `fromCache: true`. Metadata changes tell when the server has confirmed a snapshot.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function subscribeToQuery(firestoreQuery, onData, onError) {
  const entitiesById = new Map();
  let hasUnreportedChanges = true;

  function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') entitiesById.delete(change.doc.id);
      else entitiesById.set(change.doc.id, parseDocument(change.doc));
      hasUnreportedChanges = true;
    }
    if (snapshot.metadata.fromCache || !hasUnreportedChanges) return;
    hasUnreportedChanges = false;
    onData(snapshot.docs.map(({ id }) => entitiesById.get(id)));
  }

  return onSnapshot(firestoreQuery, LISTENER_OPTIONS, handleSnapshot, onError);
}

/**
 * Calls `onData` with the server-confirmed entities of all `queries`, merged by id. An unchanged
 * entity keeps its object identity. Returns the function that unsubscribes.
 */
export function subscribeToQueries(queries, onData, onError) {
  const results = queries.map(() => null);

  function reportResults() {
    if (!results.includes(null)) onData(uniqBy(results.flat(), (entity) => entity.id));
  }

  const unsubscribers = queries.map((firestoreQuery, queryIndex) =>
    subscribeToQuery(
      firestoreQuery,
      (entities) => {
        results[queryIndex] = entities;
        reportResults();
      },
      onError,
    ),
  );
  if (queries.length === 0) reportResults();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Calls `onData` with the server-confirmed entity, or with null when it is absent or forbidden. */
export function subscribeToDocument(reference, onData, onError) {
  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) onData(snapshot.exists() ? parseDocument(snapshot) : null);
  }

  // A rule that inspects the document's fields also refuses a document that has been deleted.
  function handleError(error) {
    if (error.code === 'permission-denied') onData(null);
    else onError(error);
  }

  return onSnapshot(reference, LISTENER_OPTIONS, handleSnapshot, handleError);
}

/** Calls `onChange(isReachable)` as Firestore loses and regains its connection. */
export function subscribeToReachability(reference, onChange) {
  return onSnapshot(
    reference,
    LISTENER_OPTIONS,
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    // A refusal is a response, so the server is reachable.
    () => onChange(true),
  );
}
