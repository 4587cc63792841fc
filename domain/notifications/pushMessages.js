import { sortBy, uniqBy } from 'es-toolkit';

import { DAY_MS } from '../time/index.js';
import { getReminderId, REMINDER_TYPE } from './reminders.js';

/**
 * @typedef {object} PushMessage A notification as the PushGateway carries it.
 * @property {string} id The notification's id; for a reminder, the result of `getReminderId`.
 * @property {string} type
 * @property {object} messageParams
 * @property {?string} shiftId
 * @property {?string} requestId
 * @property {number} createdAt
 * @property {number} expiresAt
 */

/**
 * A reminder expires when its shift starts. Any other message expires after a day, or when its
 * shift ends.
 * @param {import('../entities.js').Notification} notification
 * @param {?import('../entities.js').Shift} shift The shift that the notification refers to.
 * @returns {PushMessage}
 */
export function createPushMessage(notification, shift) {
  const { id, type, messageParams, shiftId, requestId, createdAt } = notification;
  const fields = { type, messageParams, shiftId, requestId, createdAt };
  if (type === REMINDER_TYPE) {
    const { start } = messageParams;
    return { ...fields, id: getReminderId({ id: shiftId, start }), expiresAt: start };
  }
  return { ...fields, id, expiresAt: Math.min(createdAt + DAY_MS, shift?.end ?? Infinity) };
}

function getSubjectId({ id, type, requestId, shiftId }) {
  return type === REMINDER_TYPE ? id : (requestId ?? shiftId ?? id);
}

/**
 * Returns the messages that have not expired and are the latest about their shift or request,
 * oldest first.
 * @param {PushMessage[]} messages
 * @param {number} now
 */
export function selectCurrentMessages(messages, now) {
  const newestFirst = sortBy(messages, ['createdAt']).reverse();
  return uniqBy(newestFirst, getSubjectId)
    .filter((message) => message.expiresAt > now)
    .reverse();
}
