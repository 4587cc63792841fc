import { useQueries } from '@tanstack/react-query';

import { createLiveQueryOptions } from '../services/queryClient';
import { getQueryState } from './getQueryState';
import { useConnectionStore } from './useConnectionStore';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';
import { useStableArray } from './useStableArray';

/**
 * Listens to `sources`, each `{ queryKey, subscribe, enabled?, readCache?, writeCache? }`.
 * `data[index]` is the value of `sources[index]`, or undefined until it has loaded.
 */
export function useLiveSources(sources) {
  const { clock } = useServices();
  const connectionStore = useConnectionStore();
  const isOffline = useIsOffline();
  const results = useQueries({
    queries: sources.map(({ enabled = true, writeCache, ...source }) => ({
      enabled,
      ...createLiveQueryOptions({
        ...source,
        onServerData(data) {
          const now = clock.now();
          connectionStore.setState({ lastUpdatedAt: now });
          writeCache?.(data, now);
        },
      }),
    })),
  });
  const data = useStableArray(results.map((result) => result.data));
  return { ...getQueryState(results, isOffline), data };
}

export function useLiveSource(source) {
  const state = useLiveSources([source]);
  return { ...state, data: state.data[0] };
}
