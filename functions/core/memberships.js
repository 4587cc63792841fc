// `memberships` maps an e-mail address to its members across organisations, for sign-in.

function getMembershipReference(store, { orgId, id }) {
  return store.getRootCollection('memberships').doc(`${orgId}_${id}`);
}

/** Returns true while `member` is active or has an invitation, and so must have a lookup entry. */
export function needsMembership({ status, invitedAt }) {
  return status === 'active' || (status === 'invited' && invitedAt !== null);
}

/** Writes the lookup entry of `member` in the context's transaction. */
export function saveMembership({ store }, member) {
  store.setReference(getMembershipReference(store, member), {
    email: member.email,
    orgId: member.orgId,
    memberId: member.id,
  });
}

/** Deletes the lookup entry of `member` in the context's transaction. */
export function deleteMembership({ store }, member) {
  store.deleteReference(getMembershipReference(store, member));
}
