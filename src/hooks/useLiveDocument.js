import { doc } from 'firebase/firestore';

import { subscribeToDocument } from '../services/subscriptions';
import { useLiveSource, useLiveSources } from './useLiveSources';
import { useQueryScope } from './useQueryScope';

function createEntitySource({ getCollection }, collectionName, id) {
  return {
    queryKey: ['document', collectionName, id],
    subscribe: (onData, onError) =>
      subscribeToDocument(doc(getCollection(collectionName), id), onData, onError),
  };
}

/**
 * Listens to one document of the organisation, and is disabled while `id` is empty. `data` is null
 * when the document does not exist or the member may not read it.
 */
export function useLiveDocument({ collectionName, id, enabled = true, readCache }) {
  const scope = useQueryScope();
  return useLiveSource({
    ...createEntitySource(scope, collectionName, id),
    enabled: enabled && Boolean(id),
    readCache,
  });
}

/** Listens to several documents. `data[index]` is the `data` of `useLiveDocument` for `ids[index]`. */
export function useLiveDocuments(collectionName, ids) {
  const scope = useQueryScope();
  return useLiveSources(ids.map((id) => createEntitySource(scope, collectionName, id)));
}
