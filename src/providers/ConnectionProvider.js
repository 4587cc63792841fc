import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ConnectionStoreContext } from '../hooks/useConnectionStore';
import { useServices } from '../hooks/useServices';
import { checkFunctionsReachable } from '../services/callFunction';
import { createConnectionStore } from '../stores/connectionStore';

const PROBE_INTERVAL_MS = 5_000;

// Re-enabling the network reconnects at once, where Firestore's backoff would wait up to a minute.
function useNetworkState(connectionStore) {
  const { network, backend } = useServices();
  const isConnected = useStore(connectionStore, (state) => state.isNetworkConnected);

  useEffect(
    () =>
      network.subscribe((isNetworkConnected) => connectionStore.setState({ isNetworkConnected })),
    [network, connectionStore],
  );

  useEffect(() => {
    if (isConnected) return undefined;
    disableNetwork(backend.firestore);
    return () => {
      enableNetwork(backend.firestore);
    };
  }, [isConnected, backend]);
}

// Edit controls are disabled offline, so no call by the user would detect the recovery.
function useFunctionsProbe(connectionStore) {
  const { functions } = useServices().backend;
  const shouldProbe = useStore(
    connectionStore,
    (state) => state.isNetworkConnected && !state.areFunctionsReachable,
  );

  useEffect(() => {
    if (!shouldProbe) return undefined;
    const intervalId = setInterval(async () => {
      if (await checkFunctionsReachable(functions)) {
        connectionStore.setState({ areFunctionsReachable: true });
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [shouldProbe, functions, connectionStore]);
}

export function ConnectionProvider({ children }) {
  const [connectionStore] = useState(createConnectionStore);
  useNetworkState(connectionStore);
  useFunctionsProbe(connectionStore);
  return <ConnectionStoreContext value={connectionStore}>{children}</ConnectionStoreContext>;
}
