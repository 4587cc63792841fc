import { createStore } from 'zustand';

/** Returns a store of the three causes of offline mode and the time the data was last current. */
export function createConnectionStore() {
  return createStore(() => ({
    isNetworkConnected: true,
    isFirestoreReachable: true,
    areFunctionsReachable: true,
    lastUpdatedAt: null,
  }));
}

export function selectIsOffline(state) {
  return !state.isNetworkConnected || !state.isFirestoreReachable || !state.areFunctionsReachable;
}
