import { DomainError, hasRole } from '@rotaline/domain';

import { createStore } from './store.js';

// Claims survive every token refresh, so they count only while the member document agrees.
async function authoriseMember(firestore, { uid, token }, minimumRole) {
  const { orgId, memberId, appRole } = token;
  if (!orgId || !memberId) {
    throw new DomainError('memberInactive', `userId ${uid} has no orgId and memberId claims`);
  }
  const store = createStore(firestore, orgId);
  const caller = await store.findDocument('members', memberId);
  if (caller?.status !== 'active' || caller.userId !== uid) {
    throw new DomainError('memberInactive', `memberId ${memberId} is not active for userId ${uid}`);
  }
  if (caller.appRole !== appRole) {
    throw new DomainError(
      'staleClaims',
      `appRole claim ${appRole} differs from appRole ${caller.appRole}`,
    );
  }
  if (!hasRole(caller, minimumRole)) {
    throw new DomainError(
      'roleForbidden',
      `appRole must be at least ${minimumRole}, received ${appRole}`,
    );
  }
  return { orgId, caller, store };
}

/**
 * Checks the request's verified token against `access`, and returns the caller's part of the context.
 * @param {FirebaseFirestore.Firestore} firestore
 * @param {{ uid: string, token: object } | undefined} authData
 * @param {import('./runCallable.js').Callable['access']} access
 */
export async function authoriseRequest(firestore, authData, access) {
  if (access === 'public') return {};
  if (!authData) throw new DomainError('unauthenticated', 'request has no ID token');
  const user = { userId: authData.uid };
  if (access === 'signedIn') return { user };
  return { user, ...(await authoriseMember(firestore, authData, access)) };
}
