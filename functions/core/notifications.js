/**
 * Adds a notification to a member's feed in the context's transaction. A trigger delivers it.
 * @param {import('./runCallable.js').Context} context
 * @param {Partial<import('@rotaline/domain/entities.js').Notification>} notification At least
 *   `memberId` and `type`.
 */
export function createNotification({ store, now }, notification) {
  store.addDocument('notifications', {
    messageParams: {},
    shiftId: null,
    requestId: null,
    isShortNotice: false,
    deliveryStatus: 'pending',
    ...notification,
    createdAt: now,
    readAt: null,
  });
}
