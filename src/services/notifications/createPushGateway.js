import { DomainError, selectCurrentMessages } from '@rotaline/domain';
import { noop } from 'es-toolkit';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { Platform } from 'react-native';

import { createQueryScope } from '../documents';
import { getIdentity } from '../identity';

const INSTALLATION_ID_KEY = 'installationId';

// The rules refuse everything as soon as the member is removed or changes role.
const EXPECTED_ERROR_CODES = ['permission-denied', 'memberInactive', 'unavailable'];

/** Logs a failure of the gateway, unless a lost connection or membership explains it. */
export function reportPushError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) console.warn('The push gateway failed', error);
}

/**
 * Returns the app's half of the PushGateway. The server's half writes a `pushMessages` document
 * for each device token; this half reads and deletes them.
 */
export function createPushGateway({ backend, storage, clock, notifier, createId }) {
  let registration = null;
  let registerPromise = null;

  async function getInstallationId() {
    const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? createId();
    await storage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  async function createDeviceScope(memberId) {
    await backend.auth.authStateReady();
    const { orgId } = await getIdentity(backend.auth.currentUser, storage);
    const { getCollection } = createQueryScope(backend.firestore, { orgId });
    const token = `${memberId}_${await getInstallationId()}`;
    const tokenReference = doc(getCollection('deviceTokens'), token);
    const messagesQuery = query(
      getCollection('pushMessages'),
      where('memberId', '==', memberId),
      where('token', '==', token),
    );
    return { getCollection, token, tokenReference, messagesQuery };
  }

  async function storeDeviceToken(memberId) {
    const { getCollection, token, tokenReference, messagesQuery } =
      await createDeviceScope(memberId);
    registration = { tokenReference, messagesQuery };
    const memberSnapshot = await getDoc(doc(getCollection('members'), memberId));
    if (!memberSnapshot.exists()) {
      throw new DomainError('memberInactive', `memberId ${memberId} has no document`);
    }
    const reminderLeadMinutes = memberSnapshot.get('reminderLeadMinutes');
    await setDoc(tokenReference, { memberId, token, platform: Platform.OS, reminderLeadMinutes });
    return token;
  }

  function consumeDocuments(snapshots) {
    for (const { ref } of snapshots) {
      deleteDoc(ref).catch(reportPushError);
    }
    return selectCurrentMessages(
      snapshots.map((snapshot) => snapshot.get('message')),
      clock.now(),
    );
  }

  return {
    /** Stores and returns this device's token for the member. */
    register(memberId) {
      registerPromise = storeDeviceToken(memberId);
      return registerPromise;
    },

    async unregister() {
      // A registration in progress would store the token again. Its caller reports its failure.
      await Promise.allSettled([registerPromise]);
      if (!registration) return;
      const { tokenReference } = registration;
      registration = null;
      await deleteDoc(tokenReference).catch(reportPushError);
    },

    /** Calls `handler` with each message to the registered token. Returns the unsubscriber. */
    onReceive(handler) {
      if (!registration) return noop;
      return onSnapshot(
        registration.messagesQuery,
        (snapshot) => {
          const additions = snapshot.docChanges().filter((change) => change.type === 'added');
          consumeDocuments(additions.map((change) => change.doc)).forEach((message) =>
            handler(message),
          );
        },
        reportPushError,
      );
    },

    /** Returns whether a message, expired or not, waits for this device. It writes nothing. */
    async hasMessages(memberId) {
      const { messagesQuery } = await createDeviceScope(memberId);
      const snapshot = await getDocsFromServer(query(messagesQuery, limit(1)));
      return !snapshot.empty;
    },

    /** Returns the waiting messages once, for a background task, which cannot keep a listener. */
    async fetchMessages() {
      const { docs } = await getDocsFromServer(registration.messagesQuery);
      return consumeDocuments(docs);
    },

    permissionStatus: () => notifier.getPermissionStatus(),
  };
}
