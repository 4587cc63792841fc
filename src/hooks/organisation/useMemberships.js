import { useCallableQuery } from '../useCallableQuery';

function selectMemberships(result) {
  return result.memberships;
}

/** Returns the user's organisations and invitations as `{ orgId, organisationName, appRole, status }`. */
export function useMemberships() {
  return useCallableQuery('listMemberships', {}, { select: selectMemberships });
}
