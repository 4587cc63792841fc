import { useTokenCallable } from './useTokenCallable';

/** Returns a mutation of `{ orgId }` that opens the organisation, accepting its invitation if any. */
export function useOpenOrganisation() {
  return useTokenCallable('refreshClaims');
}
