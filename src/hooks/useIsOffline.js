import { useStore } from 'zustand';

import { selectIsOffline } from '../stores/connectionStore';
import { useConnectionStore } from './useConnectionStore';

/** Returns true while the device has no network or the backend is unreachable. */
export function useIsOffline() {
  return useStore(useConnectionStore(), selectIsOffline);
}
