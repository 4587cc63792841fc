import { useMutation } from '@tanstack/react-query';

import { useCallFunction } from './useCallFunction';

/** Returns a react-query mutation that calls a Cloud Function. Its error is a DomainError. */
export function useCallable(functionName, { timeoutMs, ...mutationOptions } = {}) {
  const callFunction = useCallFunction();
  return useMutation({
    mutationFn: (input) => callFunction(functionName, input, { timeoutMs }),
    ...mutationOptions,
  });
}
