import { useQueryClient } from '@tanstack/react-query';

import { useCallable } from '../useCallable';
import { useCallableQuery } from '../useCallableQuery';

/** Returns the effect of approving a pending request. It is read again whenever `enabled` turns true. */
export function useRequestPreview(requestId, { enabled }) {
  return useCallableQuery('previewRequest', { requestId }, { enabled });
}

/** Returns the `decideRequest` mutation. A decision changes the effect of the other pending requests. */
export function useDecideRequest() {
  const queryClient = useQueryClient();
  return useCallable('decideRequest', {
    onSuccess(_result, { requestId }) {
      queryClient.invalidateQueries({
        queryKey: ['previewRequest'],
        predicate: ({ queryKey: [, input] }) => input.requestId !== requestId,
      });
    },
  });
}
