import { DomainError } from '@rotaline/domain';

/** Returns the Auth user id for an address that the caller has proved to own. */
export async function findOrCreateUserId(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  const [existingUser] = users;
  if (existingUser?.emailVerified) return existingUser.uid;
  // An unverified user was registered through another provider, possibly by someone else.
  if (existingUser) await auth.deleteUser(existingUser.uid);
  const createdUser = await auth.createUser({ email, emailVerified: true });
  return createdUser.uid;
}

/**
 * Returns the caller as `{ userId, email }`. Memberships follow the address, so it throws
 * `unauthenticated` unless the address is verified.
 * @param {import('../core/runCallable.js').Context} context
 */
export async function getVerifiedUser({ auth, user: { userId } }) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (!users[0]?.emailVerified) {
    throw new DomainError('unauthenticated', `userId ${userId} has no verified email`);
  }
  return { userId, email: users[0].email };
}

/** Returns a custom token with the claims that the rules and the guards compare with `member`. */
export function createMemberToken(auth, { userId, orgId, id, appRole }) {
  return auth.createCustomToken(userId, { orgId, memberId: id, appRole });
}
