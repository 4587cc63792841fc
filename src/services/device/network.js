import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo would otherwise poll a third-party URL. Firestore reports whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener(isConnected)` now and at each change. An unknown state counts as connected. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
