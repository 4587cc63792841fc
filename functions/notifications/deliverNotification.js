import { createPushMessage } from '@rotaline/domain';
import { retry } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import { createStore } from '../core/index.js';
import { listDeviceTokens } from './deviceTokens.js';
import { sendShortNoticeMail } from './shortNoticeMail.js';

// The mailer limits SMTP connections per instance, so one instance delivers every notification.
// `timeoutSeconds` covers a full mail queue, and `retry` redelivers the events beyond `concurrency`.
export const DELIVERY_RUNTIME_OPTIONS = {
  maxInstances: 1,
  concurrency: 500,
  memory: '1GiB',
  timeoutSeconds: 540,
  retry: true,
};

const RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 250;

/** Resolves to whether `send` succeeded within its retries. */
async function sendWithRetries(description, send) {
  try {
    await retry(send, {
      retries: RETRY_COUNT,
      delay: (attemptIndex) => FIRST_RETRY_DELAY_MS * 4 ** attemptIndex,
    });
    return true;
  } catch (error) {
    logger.warn(`${description} failed after ${RETRY_COUNT} retries`, error);
    return false;
  }
}

/** Resolves to the notification's new `deliveryStatus`. */
async function pushToDevices({ store, orgId, pushGateway }, notification) {
  const { id, memberId, shiftId } = notification;
  const deviceTokens = await listDeviceTokens(store, memberId);
  if (deviceTokens.length === 0) return 'noDevice';

  const message = createPushMessage(
    notification,
    shiftId && (await store.findDocument('shifts', shiftId)),
  );
  const results = await Promise.all(
    deviceTokens.map(({ token }) =>
      sendWithRetries(`Push of notificationId ${id}`, () =>
        pushGateway.send({ orgId, memberId, token }, message),
      ),
    ),
  );
  return results.includes(true) ? 'sent' : 'failed';
}

/**
 * Pushes a new notification to its member's devices, and e-mails it when it is at short notice. It
 * stays in the feed whatever the result. A repeated call for a delivered notification does nothing.
 * @param {import('../core/runCallable.js').Dependencies} dependencies
 * @param {{ orgId: string, notificationId: string }} params
 */
export async function deliverNotification(dependencies, { orgId, notificationId }) {
  const store = createStore(dependencies.firestore, orgId);
  const notification = await store.findDocument('notifications', notificationId);
  if (notification?.deliveryStatus !== 'pending') return;

  const context = { ...dependencies, orgId, store, now: dependencies.clock.now() };
  // The e-mail follows the push, so that a redelivery after a push error does not repeat it.
  const deliveryStatus = await pushToDevices(context, notification);
  if (notification.isShortNotice) {
    await sendWithRetries(`E-mail of notificationId ${notificationId}`, () =>
      sendShortNoticeMail(context, notification),
    );
  }
  await store.getCollection('notifications').doc(notificationId).update({ deliveryStatus });
}
