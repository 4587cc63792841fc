/** Returns both halves of the PushGateway in memory: the server's `send`, and the app's methods. */
export function createFakePushGateway() {
  const sentMessages = [];
  const queuedMessages = [];
  const handlers = new Set();
  let permissionStatus = 'granted';
  let registeredToken = null;
  let remainingFailureCount = 0;

  function dispatchMessages() {
    if (handlers.size === 0) return;
    for (const message of queuedMessages.splice(0)) handlers.forEach((handler) => handler(message));
  }

  return {
    async register(memberId) {
      registeredToken = `fake-token-${memberId}`;
      return registeredToken;
    },
    async unregister() {
      registeredToken = null;
    },
    onReceive(handler) {
      handlers.add(handler);
      dispatchMessages();
      return () => handlers.delete(handler);
    },
    hasMessages: async () => queuedMessages.length > 0,
    fetchMessages: async () => queuedMessages.splice(0),
    permissionStatus: async () => permissionStatus,
    async send({ token }, message) {
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`Simulated failure of message ${message.id} to token ${token}`);
      }
      sentMessages.push({ token, message });
      if (token === registeredToken) queuedMessages.push(message);
      dispatchMessages();
    },

    /** Every successful send, as `{ token, message }`. */
    sentMessages,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    failNextSends(failureCount) {
      remainingFailureCount = failureCount;
    },
  };
}
