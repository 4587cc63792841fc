import { createListAccessors } from '../services/offline/cacheAccessors';
import { subscribeToQueries } from '../services/subscriptions';
import { useIdentity } from './useIdentity';
import { useLiveSource } from './useLiveSources';
import { useQueryScope } from './useQueryScope';

/**
 * Listens to the Firestore queries that `createQueries(scope)` returns; `data` is their entities,
 * merged by id. `queryKey` must hold every parameter of the queries other than the scope. With
 * `offlineEntryName`, the latest result is also kept in the offline cache under that name.
 */
export function useLiveQuery({ queryKey, createQueries, enabled, offlineEntryName }) {
  const scope = useQueryScope();
  const { offlineCache } = useIdentity();
  return useLiveSource({
    queryKey: [...queryKey, scope.member.departmentIds],
    subscribe: (onData, onError) => subscribeToQueries(createQueries(scope), onData, onError),
    enabled,
    ...(offlineEntryName && createListAccessors(offlineCache, offlineEntryName)),
  });
}
