import { doc } from 'firebase/firestore';

import { subscribeToDocument } from '../services/subscriptions';
import { useLiveSource } from './useLiveSources';
import { useQueryScope } from './useQueryScope';

/**
 * Listens to one document of the organisation, and is disabled while `id` is empty. `data` is null
 * when the document does not exist or the member may not read it.
 */
export function useLiveDocument({ collectionName, id, enabled = true, readCache }) {
  const { getCollection } = useQueryScope();
  return useLiveSource({
    queryKey: ['document', collectionName, id],
    subscribe: (onData, onError) =>
      subscribeToDocument(doc(getCollection(collectionName), id), onData, onError),
    enabled: enabled && Boolean(id),
    readCache,
  });
}
