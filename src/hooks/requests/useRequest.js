import { useLiveDocument } from '../useLiveDocument';

/** Returns one request, or null when the member may not read it. It is disabled while `requestId` is empty. */
export function useRequest(requestId) {
  return useLiveDocument({ collectionName: 'requests', id: requestId });
}
