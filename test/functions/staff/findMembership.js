/** Resolves to the member's entry in the sign-in lookup, or undefined. */
export async function findMembership({ store, orgId }, memberId) {
  const [membership] = await store.readReferences([
    store.getRootCollection('memberships').doc(`${orgId}_${memberId}`),
  ]);
  return membership;
}
