import { useCallback } from 'react';

import { callFunction, isBackendFailure } from '../services/callFunction';
import { useConnectionStore } from './useConnectionStore';
import { useServices } from './useServices';

/** Returns `(functionName, input, { timeoutMs }) => result`. A backend failure starts offline mode. */
export function useCallFunction() {
  const { functions } = useServices().backend;
  const connectionStore = useConnectionStore();
  return useCallback(
    async (functionName, input, options) => {
      try {
        const result = await callFunction(functions, functionName, input, options);
        connectionStore.setState({ areFunctionsReachable: true });
        return result;
      } catch (error) {
        connectionStore.setState({ areFunctionsReachable: !isBackendFailure(error) });
        throw error;
      }
    },
    [functions, connectionStore],
  );
}
