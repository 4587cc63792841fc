import { useEffect } from 'react';

import { useOpenOrganisation } from '../auth/useOpenOrganisation';
import { useIdentity } from '../useIdentity';
import { useIsOffline } from '../useIsOffline';

/**
 * Synchronises the token with the member document: a role change refreshes the claims, and a
 * removal or a deleted organisation signs out. `member` is undefined until it has loaded.
 */
export function useMembershipGuard(member) {
  const { identity, signOut } = useIdentity();
  const isOffline = useIsOffline();
  const { mutate: openOrganisation, error } = useOpenOrganisation();
  const hasLostAccess = member !== undefined && member?.status !== 'active';
  const changedRole =
    member?.status === 'active' && member.appRole !== identity.appRole ? member.appRole : null;

  useEffect(() => {
    if (hasLostAccess) signOut('accessEnded');
  }, [hasLostAccess, signOut]);

  useEffect(() => {
    if (changedRole && !isOffline) openOrganisation({ orgId: identity.orgId });
  }, [changedRole, isOffline, identity.orgId, openOrganisation]);

  return { error, retry: () => openOrganisation({ orgId: identity.orgId }) };
}
