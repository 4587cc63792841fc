import { MINUTE_MS } from '@rotaline/domain';
import { doc } from 'firebase/firestore';
import { useEffect } from 'react';

import { subscribeToReachability } from '../../services/subscriptions';
import { useConnectionStore } from '../useConnectionStore';
import { useIdentity } from '../useIdentity';
import { useServices } from '../useServices';

const ENTRY_NAME = 'lastUpdate';

function getUpdateMinute({ lastUpdatedAt }) {
  return Math.floor(lastUpdatedAt / MINUTE_MS);
}

/** Tracks whether Firestore is reachable, and persists `lastUpdatedAt` with the offline cache. */
export function useSyncStatus() {
  const { firestore } = useServices().backend;
  const { identity, offlineCache } = useIdentity();
  const connectionStore = useConnectionStore();

  useEffect(() => {
    const unsubscribe = subscribeToReachability(
      doc(firestore, 'orgs', identity.orgId, 'members', identity.memberId),
      (isFirestoreReachable) => connectionStore.setState({ isFirestoreReachable }),
    );
    return () => {
      unsubscribe();
      connectionStore.setState({ isFirestoreReachable: true });
    };
  }, [firestore, identity, connectionStore]);

  useEffect(() => {
    let isMounted = true;
    offlineCache.readEntries([ENTRY_NAME]).then((updates) => {
      if (isMounted && updates && connectionStore.getState().lastUpdatedAt === null) {
        connectionStore.setState({ lastUpdatedAt: updates[0].at });
      }
    });
    const unsubscribe = connectionStore.subscribe((state, previousState) => {
      if (getUpdateMinute(state) === getUpdateMinute(previousState)) return;
      offlineCache.writeEntries({ [ENTRY_NAME]: [{ id: ENTRY_NAME, at: state.lastUpdatedAt }] });
    });
    return () => {
      isMounted = false;
      unsubscribe();
      connectionStore.setState({ lastUpdatedAt: null });
    };
  }, [offlineCache, connectionStore]);
}
