import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// iOS sends no network events to an app in the background. The state is unknown there, and must
// count as connected for the background task to reach Firestore.
function subscribeToConnection(listener) {
  const reportState = ({ isConnected }) =>
    listener(isConnected !== false || AppState.currentState === 'background');
  const unsubscribeFromNetInfo = NetInfo.addEventListener(reportState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') listener(true);
    if (appState === 'active') NetInfo.refresh().then(reportState);
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function createNetwork() {
  // NetInfo would otherwise poll a third-party URL. Firestore reports whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener(isConnected)` now and at each change. An unknown state counts as connected. */
    subscribe: subscribeToConnection,
  };
}
