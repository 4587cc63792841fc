import { toTimestamp } from '../core/index.js';

/**
 * Returns the server half of the PushGateway. It writes each message to `pushMessages`, where the
 * app's half listens. Sending a message to a token again overwrites the first copy.
 * @param {{ firestore: import('firebase-admin/firestore').Firestore }} dependencies
 */
export function createPushGateway({ firestore }) {
  return {
    /**
     * @param {{ orgId: string, memberId: string, token: string }} device
     * @param {import('@rotaline/domain').PushMessage} message
     */
    async send({ orgId, memberId, token }, message) {
      await firestore.doc(`orgs/${orgId}/pushMessages/${token}_${message.id}`).set({
        memberId,
        token,
        message,
        // The TTL policy on this field removes a message that its device never collects.
        expiresAt: toTimestamp(message.expiresAt),
      });
    },
  };
}
