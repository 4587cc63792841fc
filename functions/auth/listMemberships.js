import { getInviteStatus } from '@rotaline/domain';
import { compact, sortBy } from 'es-toolkit';

import { createStore } from '../core/index.js';
import { getVerifiedUser } from './users.js';

const MEMBERSHIP_STATUSES = ['active', 'invited', 'expired'];

/** Returns the active or invited member with `email` in the store's organisation, or null. */
export async function findMemberByEmail({ store, orgId, now }, email) {
  const memberships = await store.listDocuments(
    store.getRootCollection('memberships').where('email', '==', email).where('orgId', '==', orgId),
  );
  const members = await store.getDocuments(
    'members',
    memberships.map(({ memberId }) => memberId),
  );
  const isMatch = (member) =>
    member.email === email && MEMBERSHIP_STATUSES.includes(getInviteStatus(member, now));
  return members.find(isMatch) ?? null;
}

async function describeMembership({ firestore, now }, orgId, email) {
  const store = createStore(firestore, orgId);
  const [member, [organisation]] = await Promise.all([
    findMemberByEmail({ store, orgId, now }, email),
    store.readReferences([store.getOrganisationReference()]),
  ]);
  if (!member || !organisation) return null;
  return {
    orgId,
    organisationName: organisation.name,
    appRole: member.appRole,
    status: getInviteStatus(member, now),
  };
}

/**
 * Returns the organisations in which `email` is a member or has an invitation, by name.
 * @returns {Promise<{ orgId: string, organisationName: string, appRole: string,
 *   status: 'active' | 'invited' | 'expired' }[]>}
 */
export async function findMemberships(context, email) {
  const snapshot = await context.firestore
    .collection('memberships')
    .where('email', '==', email)
    .get();
  const memberships = await Promise.all(
    snapshot.docs.map((document) => describeMembership(context, document.get('orgId'), email)),
  );
  return sortBy(compact(memberships), [({ organisationName }) => organisationName.toLowerCase()]);
}

/**
 * Lists the caller's organisations and invitations.
 * @param {import('../core/runCallable.js').Context} context
 */
export async function listMemberships(context) {
  const { email } = await getVerifiedUser(context);
  return { memberships: await findMemberships(context, email) };
}
