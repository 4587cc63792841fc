import { randomUUID } from 'node:crypto';

import { createMember, DEFAULT_CONSTRAINTS } from '@rotaline/domain';

import { enterOrganisation } from '../auth/refreshClaims.js';
import { getVerifiedUser } from '../auth/users.js';
import { hashText, recordAuditEntry, runTransaction, saveMembership } from '../core/index.js';

const ORG_ID_LENGTH = 32;

async function writeOrganisation(context, user, input) {
  const { store, orgId, now } = context;
  const { managerName, organisationName, firstSiteName, timeZone } = input;
  const reference = store.getOrganisationReference();
  const [existingOrganisation] = await store.readReferences([reference]);
  if (existingOrganisation) return;

  const manager = createMember({
    ...user,
    id: randomUUID(),
    orgId,
    name: managerName,
    appRole: 'manager',
    status: 'active',
  });
  store.setReference(reference, { name: organisationName, timeZone, createdAt: now });
  store.setDocument('constraints', { id: 'current', orgId, ...DEFAULT_CONSTRAINTS });
  store.setDocument('sites', { id: randomUUID(), orgId, name: firstSiteName, archived: false });
  store.setDocument('members', manager);
  saveMembership(context, manager);
  recordAuditEntry(
    { ...context, caller: manager },
    {
      entity: 'organisation',
      entityId: orgId,
      action: 'create',
      eventName: 'organisationCreated',
      messageParams: { organisationName },
      after: { organisationName, firstSiteName, timeZone },
    },
  );
}

/**
 * Creates an organisation with its first site, and returns a custom token for the caller as its manager.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ creationId: string, managerName: string, organisationName: string, firstSiteName: string,
 *   timeZone: string }} input
 */
export async function createOrganisation(callContext, input) {
  const user = await getVerifiedUser(callContext);
  // Derived from the caller, so that nobody can claim the id of another's half-deleted organisation.
  const orgId = hashText(`${user.userId}:${input.creationId}`).slice(0, ORG_ID_LENGTH);
  await runTransaction({ ...callContext, orgId }, (context) =>
    writeOrganisation(context, user, input),
  );
  return { customToken: await enterOrganisation(callContext, user, orgId) };
}
