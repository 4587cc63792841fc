import { toDocumentData } from './converter.js';
import { createStore } from './store.js';

function createWriters(store, transaction, deferredWrites) {
  const getReference = (collectionName, id) => store.getCollection(collectionName).doc(id);

  function setReference(reference, entity) {
    deferredWrites.push(() => transaction.set(reference, entity));
  }

  function updateReference(reference, fields) {
    deferredWrites.push(() => transaction.update(reference, toDocumentData(fields)));
  }

  function deleteReference(reference) {
    deferredWrites.push(() => transaction.delete(reference));
  }

  /** Creates a document with a generated id. */
  function addDocument(collectionName, fields) {
    deferredWrites.push(() =>
      transaction.create(store.getCollection(collectionName).doc(), fields),
    );
  }

  return {
    setReference,
    updateReference,
    deleteReference,
    addDocument,
    setDocument: (collectionName, entity) =>
      setReference(getReference(collectionName, entity.id), entity),
    updateDocument: (collectionName, id, fields) =>
      updateReference(getReference(collectionName, id), fields),
    deleteDocument: (collectionName, id) => deleteReference(getReference(collectionName, id)),
  };
}

function createTrackedReader(transaction, startedReads) {
  function trackRead(read) {
    startedReads.push(read);
    return read;
  }

  return {
    get: (query) => trackRead(transaction.get(query)),
    getAll: (...references) => trackRead(transaction.getAll(...references)),
  };
}

/**
 * Runs `operation` in a Firestore transaction, with a context whose store can also write.
 * Firestore refuses a read after a write, so writes are deferred until `operation` returns. Reads
 * therefore never see the transaction's own writes. On contention `operation` runs again.
 * @template Result
 * @param {import('./runCallable.js').Context} context
 * @param {(context: import('./runCallable.js').Context) => Promise<Result>} operation
 * @returns {Promise<Result>}
 */
export function runTransaction(context, operation) {
  return context.firestore.runTransaction(async (transaction) => {
    const deferredWrites = [];
    const startedReads = [];
    const readers = createStore(
      context.firestore,
      context.orgId,
      createTrackedReader(transaction, startedReads),
    );
    const store = { ...readers, ...createWriters(readers, transaction, deferredWrites) };
    try {
      const result = await operation({ ...context, store });
      for (const applyWrite of deferredWrites) applyWrite();
      return result;
    } finally {
      // A parallel read that reached Firestore after the rollback would be retried in the background.
      await Promise.allSettled(startedReads);
    }
  });
}
