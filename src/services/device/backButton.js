import { BackHandler } from 'react-native';

/** Returns the service for Android's back button and gesture. On iOS it emits no events. */
export function createBackButton() {
  return {
    /** The latest `listener` consumes the event, so the navigator ignores it. Returns the unsubscriber. */
    subscribe(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
