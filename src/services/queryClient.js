import { hashKey, QueryClient } from '@tanstack/react-query';
import { once } from 'es-toolkit';

// A listener outlives its last screen by this long, so that going back costs no reads.
const LISTENER_GC_TIME_MS = 30_000;

const closeListenerByQuery = new WeakMap();

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed') closeListenerByQuery.get(query)?.();
  });
  return queryClient;
}

// Resolves with the listener's first result, and writes later results into the query.
function openListener(queryClient, { queryKey, subscribe, readCache, onServerData }) {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  closeListenerByQuery.get(query)?.();

  return new Promise((resolve, reject) => {
    let isAwaitingServer = true;

    function handleData(data) {
      onServerData(data);
      if (isAwaitingServer) resolve(data);
      else queryClient.setQueryData(queryKey, data);
      isAwaitingServer = false;
    }

    function handleError(error) {
      // Firestore ends a listener that fails. Invalidating the query opens a new one.
      if (isAwaitingServer) reject(error);
      else queryClient.invalidateQueries({ queryKey, exact: true });
      isAwaitingServer = false;
    }

    function handleCachedData(cachedData) {
      if (isAwaitingServer) queryClient.setQueryData(queryKey, (data) => data ?? cachedData);
    }

    // A subscription to several queries reports an error for each, which would reopen it endlessly.
    const unsubscribe = subscribe(handleData, once(handleError));
    closeListenerByQuery.set(query, () => {
      isAwaitingServer = false;
      unsubscribe();
    });
    readCache?.().then(handleCachedData, reject);
  });
}

/**
 * Returns the react-query options of a query that a Firestore listener keeps current. The listener
 * is shared by every observer of `queryKey`, and closes when the query is garbage-collected. The
 * query is fetching until the server answers; meanwhile it holds what `readCache` resolves with.
 * @param {object} source
 * @param {unknown[]} source.queryKey
 * @param {(onData: Function, onError: Function) => Function} source.subscribe
 * @param {() => Promise<unknown>} [source.readCache] Resolves with undefined on a cache miss.
 * @param {(data: unknown) => void} source.onServerData
 */
export function createLiveQueryOptions(source) {
  return {
    queryKey: source.queryKey,
    queryFn: ({ client }) => openListener(client, source),
    staleTime: Infinity,
    gcTime: LISTENER_GC_TIME_MS,
    // Structural sharing matches array items by index, and would copy entities after an insertion.
    structuralSharing: false,
  };
}
