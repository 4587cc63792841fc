/** Returns the claims of the member's custom token. */
export function getMemberClaims({ id, orgId, appRole }) {
  return { orgId, memberId: id, appRole };
}

/** Returns the verified token that a callable receives from `member`. */
export function getAuthData(member) {
  return { uid: member.userId, token: { email: member.email, ...getMemberClaims(member) } };
}

/** Returns an unsigned custom token for `member`, which only the Auth emulator accepts. */
export function createEmulatorToken(member) {
  const { uid, token } = getAuthData(member);
  return JSON.stringify({ uid, claims: token });
}
