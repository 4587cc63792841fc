import { createContext, useContext } from 'react';

export const IdentityContext = createContext(null);

/**
 * Returns `{ identity, offlineCache, signOut, signOutReason, addSignOutTask }`. `identity` is
 * `{ userId, email, orgId, memberId, appRole }`, or null when signed out.
 */
export function useIdentity() {
  return useContext(IdentityContext);
}
