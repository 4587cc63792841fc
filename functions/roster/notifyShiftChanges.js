import { buildShiftNotifications } from '@rotaline/domain';

import { createNotification } from '../core/index.js';

/**
 * Gives each member whose published shifts change one notification.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 */
export function notifyShiftChanges(context, changes) {
  for (const notification of buildShiftNotifications(changes, context.now)) {
    createNotification(context, notification);
  }
}
