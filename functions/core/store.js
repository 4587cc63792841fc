import { DomainError, MAX_DISJUNCTION_COUNT } from '@rotaline/domain';
import { chunk, uniq, uniqBy } from 'es-toolkit';

import { entityConverter } from './converter.js';

/**
 * Returns the readers for the entities under `orgs/{orgId}`.
 * @param {FirebaseFirestore.Firestore} firestore
 * @param {string} orgId
 * @param {FirebaseFirestore.Transaction} [transaction] Every read goes through it when given.
 */
export function createStore(firestore, orgId, transaction) {
  function getRootCollection(collectionName) {
    return firestore.collection(collectionName).withConverter(entityConverter);
  }

  function getCollection(collectionName) {
    return getRootCollection(`orgs/${orgId}/${collectionName}`);
  }

  function getOrganisationReference() {
    return getRootCollection('orgs').doc(orgId);
  }

  /** Returns the entities that exist among `references`. */
  async function readReferences(references) {
    if (references.length === 0) return [];
    const snapshots = await (transaction ?? firestore).getAll(...references);
    return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.data());
  }

  /** Returns the entities that exist among `ids`. */
  function getDocuments(collectionName, ids) {
    const collection = getCollection(collectionName);
    return readReferences(uniq(ids).map((id) => collection.doc(id)));
  }

  /** Returns the entity, or null. */
  async function findDocument(collectionName, id) {
    const [entity] = await getDocuments(collectionName, [id]);
    return entity ?? null;
  }

  async function readRequiredReference(reference) {
    const [entity] = await readReferences([reference]);
    if (!entity) {
      throw new DomainError(
        'notFound',
        `${reference.parent.id} has no document with id ${reference.id}`,
      );
    }
    return entity;
  }

  /** Returns the entity, or throws `notFound`. */
  function getDocument(collectionName, id) {
    return readRequiredReference(getCollection(collectionName).doc(id));
  }

  async function listDocuments(query) {
    const snapshot = await (transaction ? transaction.get(query) : query.get());
    return snapshot.docs.map((document) => document.data());
  }

  /** Runs `query` with an `in` or `array-contains-any` filter over any number of `values`. */
  async function listDocumentsIn(query, fieldName, operator, values) {
    const results = await Promise.all(
      chunk(uniq(values), MAX_DISJUNCTION_COUNT).map((valueChunk) =>
        listDocuments(query.where(fieldName, operator, valueChunk)),
      ),
    );
    return uniqBy(results.flat(), (entity) => entity.id);
  }

  async function countDocuments(query) {
    const snapshot = await (transaction ? transaction.get(query.count()) : query.count().get());
    return snapshot.data().count;
  }

  return {
    getRootCollection,
    getCollection,
    getOrganisationReference,
    readReferences,
    getDocuments,
    findDocument,
    getDocument,
    listDocuments,
    listDocumentsIn,
    countDocuments,
    getOrganisation: () => readRequiredReference(getOrganisationReference()),
    getConstraints: () => getDocument('constraints', 'current'),
  };
}
