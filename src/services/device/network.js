import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork() {
  // NetInfo would otherwise poll a third-party URL. Firestore reports whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no network events to an app in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });
  return {
    /** Calls `listener(isConnected)` now and at each change. An unknown state counts as connected. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
