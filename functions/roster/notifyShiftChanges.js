import { buildShiftNotifications } from '@rotaline/domain';

import { createNotification } from '../core/index.js';

/**
 * Gives each member whose published shifts change one notification.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 * @param {{ excludedMemberIds?: string[] }} [options] Members whom the caller notifies itself.
 */
export function notifyShiftChanges(context, changes, { excludedMemberIds = [] } = {}) {
  for (const notification of buildShiftNotifications(changes, context.now)) {
    if (!excludedMemberIds.includes(notification.memberId))
      createNotification(context, notification);
  }
}
