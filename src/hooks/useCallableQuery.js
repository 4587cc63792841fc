import { useQuery } from '@tanstack/react-query';

import { getQueryState } from './getQueryState';
import { useCallFunction } from './useCallFunction';
import { useIsOffline } from './useIsOffline';

/** Calls a read-only Cloud Function on mount and whenever `input` changes. */
export function useCallableQuery(functionName, input, { timeoutMs, ...queryOptions } = {}) {
  const callFunction = useCallFunction();
  const isOffline = useIsOffline();
  const result = useQuery({
    queryKey: [functionName, input],
    queryFn: () => callFunction(functionName, input, { timeoutMs }),
    ...queryOptions,
  });
  return { ...getQueryState([result], isOffline), data: result.data };
}
