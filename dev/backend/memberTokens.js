/** Returns the verified token that a callable receives from `member`. */
export function getAuthData({ id, orgId, userId, email, appRole }) {
  return { uid: userId, token: { email, orgId, memberId: id, appRole } };
}

/** Returns an unsigned custom token for `member`, which only the Auth emulator accepts. */
export function createEmulatorToken(member) {
  const { uid, token } = getAuthData(member);
  return JSON.stringify({ uid, claims: token });
}
