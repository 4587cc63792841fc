/** Returns a `notifier` service that keeps the operating system's notifications in memory. */
export function createFakeNotifier({
  permissionStatus = 'granted',
  promptResult = 'granted',
  launchTarget = null,
} = {}) {
  const scheduledById = new Map();
  const displayedNotifications = [];
  const openListeners = new Set();
  const state = { permissionStatus, launchTarget, promptCount: 0, settingsOpenCount: 0 };

  return {
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      state.promptCount += 1;
      state.permissionStatus = promptResult;
    },
    async openSettings() {
      state.settingsOpenCount += 1;
    },
    async display(notification) {
      displayedNotifications.push(notification);
    },
    async schedule(notification) {
      scheduledById.set(notification.id, notification);
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    async cancel(id) {
      scheduledById.delete(id);
    },
    async clearAll() {
      scheduledById.clear();
      displayedNotifications.length = 0;
    },
    onOpen(listener) {
      if (state.launchTarget) listener(state.launchTarget);
      state.launchTarget = null;
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },

    state,
    displayedNotifications,
    listScheduled: () => [...scheduledById.values()],
    /** Displays the scheduled notifications that are due at `now`. */
    fireDueNotifications(now) {
      for (const notification of scheduledById.values()) {
        if (notification.at > now) continue;
        scheduledById.delete(notification.id);
        displayedNotifications.push(notification);
      }
    },
    openNotification({ target }) {
      openListeners.forEach((listener) => listener(target));
    },
  };
}
