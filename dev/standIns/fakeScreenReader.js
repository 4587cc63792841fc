/** Returns a `screenReader` service that records what it announces and focuses. */
export function createFakeScreenReader({ isEnabled = false } = {}) {
  const announcements = [];
  const focusedViews = [];
  return {
    announcements,
    focusedViews,
    subscribe(listener) {
      listener(isEnabled);
      return () => {};
    },
    announce(message) {
      announcements.push(message);
    },
    focusView(view) {
      focusedViews.push(view);
    },
  };
}
