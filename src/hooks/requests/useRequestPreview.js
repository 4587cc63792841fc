import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCallableQuery } from '../useCallableQuery';

/** Returns the effect of approving a pending request. It is read again whenever `enabled` turns true. */
export function useRequestPreview(requestId, { enabled }) {
  return useCallableQuery('previewRequest', { requestId }, { enabled });
}

/** Reads the previews again when `pendingRequests` changes: one decision alters the effect of the rest. */
export function useRefreshPreviews(pendingRequests) {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id } of pendingRequests ?? []) {
      queryClient.invalidateQueries({ queryKey: ['previewRequest', { requestId: id }] });
    }
  }, [queryClient, pendingRequests]);
}
