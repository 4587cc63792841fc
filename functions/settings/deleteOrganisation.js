import { areNamesEquivalent, DomainError, MAX_DISJUNCTION_COUNT } from '@rotaline/domain';
import { chunk, difference, retry } from 'es-toolkit';
import pMap from 'p-map';

import { BULK_RUNTIME_OPTIONS, createStore, runTransaction, toTimestamp } from '../core/index.js';

// `orgDeletions/{orgId}` marks an unfinished deletion. It is outside `orgs/`, and is deleted last.
const MARKER_COLLECTION_NAME = 'orgDeletions';
const MEMBERSHIP_CHUNK_CONCURRENCY = 8;
const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 200;

// `recursiveDelete` rejects when any one delete fails. A retry finds only the remaining documents.
function deleteRecursively(firestore, reference) {
  return retry(() => firestore.recursiveDelete(reference), {
    retries: RETRY_COUNT,
    delay: (attemptIndex) => FIRST_RETRY_DELAY_MS * 2 ** attemptIndex,
  });
}

// A sign-in token belongs to an address, so it is kept while the address has another membership.
async function deleteMemberships({ firestore, store, orgId }, memberships) {
  const membershipCollection = store.getRootCollection('memberships');
  const tokenCollection = store.getRootCollection('signInTokens');
  const emails = memberships.map(({ email }) => email);
  const allMemberships = await store.listDocumentsIn(membershipCollection, 'email', 'in', emails);
  const sharedEmails = allMemberships
    .filter((membership) => membership.orgId !== orgId)
    .map(({ email }) => email);
  const tokens = await store.listDocumentsIn(
    tokenCollection,
    'email',
    'in',
    difference(emails, sharedEmails),
  );

  const batch = firestore.batch();
  for (const { id } of tokens) batch.delete(tokenCollection.doc(id));
  for (const { id } of memberships) batch.delete(membershipCollection.doc(id));
  await batch.commit();
}

async function purgeOrganisation(firestore, orgId) {
  const store = createStore(firestore, orgId);
  const reference = firestore.collection('orgs').doc(orgId);

  // The rules and the guards require a member document, so this revokes everyone's access.
  await deleteRecursively(firestore, reference.collection('members'));

  const memberships = await store.listDocuments(
    store.getRootCollection('memberships').where('orgId', '==', orgId),
  );
  await pMap(
    chunk(memberships, MAX_DISJUNCTION_COUNT),
    (membershipChunk) => deleteMemberships({ firestore, store, orgId }, membershipChunk),
    { concurrency: MEMBERSHIP_CHUNK_CONCURRENCY },
  );

  await deleteRecursively(firestore, reference);
  // A call or trigger that was already running may have written since; the next run deletes that.
  const remainingCollections = await reference.listCollections();
  if (remainingCollections.length === 0) {
    await firestore.collection(MARKER_COLLECTION_NAME).doc(orgId).delete();
  }
}

/**
 * Deletes the caller's organisation and all its data.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ organisationName: string }} input Must match the stored name.
 */
export async function deleteOrganisation(context, { organisationName }) {
  await runTransaction(context, async ({ store, orgId, now }) => {
    const { name } = await store.getOrganisation();
    if (!areNamesEquivalent(organisationName, name)) {
      throw new DomainError(
        'organisationNameMismatch',
        `organisationName must be "${name}", received "${organisationName}"`,
      );
    }
    store.setReference(store.getRootCollection(MARKER_COLLECTION_NAME).doc(orgId), {
      orgId,
      requestedAt: now,
    });
  });
  await purgeOrganisation(context.firestore, context.orgId);
}

/**
 * Finishes the deletions whose `deleteOrg` call was interrupted. It runs on a schedule, because the
 * manager has lost access by then and cannot call again.
 * @param {import('../core/runCallable.js').Dependencies} dependencies
 */
export async function finishOrganisationDeletions({ firestore, clock }) {
  const latestRequestedAt = clock.now() - BULK_RUNTIME_OPTIONS.timeoutSeconds * 1_000;
  const markers = await firestore
    .collection(MARKER_COLLECTION_NAME)
    .where('requestedAt', '<=', toTimestamp(latestRequestedAt))
    .get();
  await pMap(markers.docs, (marker) => purgeOrganisation(firestore, marker.id), {
    concurrency: 1,
    stopOnError: false,
  });
}
