import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOffline } from '../hooks/useIsOffline';
import { createQueryClient } from '../services/queryClient';

/** Holds the server state of one identity. Unmounting drops its data and closes its listeners. */
export function QueryProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  const isOffline = useIsOffline();

  // The microtask runs after the children's observers have unsubscribed and set their timers.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  useEffect(() => {
    if (isOffline) return;
    queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  }, [isOffline, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
