/**
 * Both halves of the PushGateway in memory: the server's `send`, and the app's `register`,
 * `unregister`, `onReceive` and `permissionStatus`.
 */
export function createFakePushGateway() {
  const sentMessages = [];
  const handlers = new Set();
  let permissionStatus = 'granted';
  let registeredToken = null;
  let remainingFailureCount = 0;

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
      return () => handlers.delete(handler);
    },
    async permissionStatus() {
      return permissionStatus;
    },
    async send({ token }, message) {
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`Simulated failure of message ${message.id} to token ${token}`);
      }
      sentMessages.push({ token, message });
      if (token === registeredToken) handlers.forEach((handler) => handler(message));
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
