import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';

import { useCallFunction } from '../useCallFunction';
import { useServices } from '../useServices';

/** Returns a mutation that calls a Cloud Function and signs in with the custom token it returns. */
export function useTokenCallable(functionName) {
  const { auth } = useServices().backend;
  const callFunction = useCallFunction();
  return useMutation({
    async mutationFn(input) {
      const { customToken } = await callFunction(functionName, input);
      await signInWithCustomToken(auth, customToken);
    },
  });
}
