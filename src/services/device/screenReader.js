import { AccessibilityInfo } from 'react-native';

/** Returns the service for VoiceOver and TalkBack. */
export function createScreenReader() {
  return {
    /** Calls `listener(isEnabled)` now and at each change. Returns the unsubscriber. */
    subscribe(listener) {
      AccessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    announce(message) {
      // Without `queue`, VoiceOver interrupts the previous announcement.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    },
    focusView(view) {
      AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    },
  };
}
