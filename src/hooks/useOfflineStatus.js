import { useStore } from 'zustand';

import { useConnectionStore } from './useConnectionStore';
import { useIsOffline } from './useIsOffline';

/** `lastUpdatedAt` is null while online, and when no data has been loaded. */
export function useOfflineStatus() {
  const isOffline = useIsOffline();
  const lastUpdatedAt = useStore(useConnectionStore(), (state) =>
    isOffline ? state.lastUpdatedAt : null,
  );
  return { isOffline, lastUpdatedAt };
}
