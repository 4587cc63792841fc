/** Returns the `{ id, memberId, token, platform, reminderLeadMinutes }` of the member's devices. */
export function listDeviceTokens(store, memberId) {
  return store.listDocuments(store.getCollection('deviceTokens').where('memberId', '==', memberId));
}
