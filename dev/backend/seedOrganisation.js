import { DEFAULT_CONSTRAINTS } from '@rotaline/domain';

import {
  createStore,
  needsMembership,
  runTransaction,
  saveMembership,
} from '../../functions/core/index.js';
import { chunkShifts, writeShiftChanges } from '../../functions/roster/index.js';
import { createCaller } from './createCaller.js';

/** Stores `member` and its sign-in lookup entry in the context's transaction. */
export function writeMember(context, member) {
  context.store.setDocument('members', member);
  if (needsMembership(member)) saveMembership(context, member);
}

function writeEntities(context, { organisation, sites, departments, members, constraints }) {
  const { store, orgId } = context;
  store.setReference(store.getOrganisationReference(), organisation);
  store.setDocument('constraints', {
    id: 'current',
    orgId,
    ...DEFAULT_CONSTRAINTS,
    ...constraints,
  });
  for (const site of sites) store.setDocument('sites', site);
  for (const department of departments) store.setDocument('departments', department);
  for (const member of members) writeMember(context, member);
}

/** Stores new shifts with their assignments, and returns them as stored. */
export async function writeShifts(context, shifts) {
  const storedShifts = [];
  for (const shiftChunk of chunkShifts(shifts)) {
    const changes = shiftChunk.map((after) => ({ before: null, after }));
    const storedChanges = await runTransaction(context, (transactionContext) =>
      writeShiftChanges(transactionContext, changes, { nearbyShifts: [] }),
    );
    storedShifts.push(...storedChanges.map(({ after }) => after));
  }
  return storedShifts;
}

/**
 * Stores a new organisation without audit entries or notifications.
 * @param {import('../../functions/core/runCallable.js').Dependencies} dependencies
 * @param {{ organisation, sites, departments, members, shifts?, constraints? }} entities
 * @returns The entities, a handler context of the manager, and `callAs`, which runs a callable in
 *   this process.
 */
export async function seedOrganisation(dependencies, entities) {
  const orgId = entities.organisation.id;
  const store = createStore(dependencies.firestore, orgId);
  const manager = entities.members.find((member) => member.appRole === 'manager');
  const context = { ...dependencies, orgId, store, caller: manager, now: dependencies.clock.now() };

  await runTransaction(context, (transactionContext) =>
    writeEntities(transactionContext, entities),
  );
  const shifts = await writeShifts(context, entities.shifts ?? []);

  const callAs = createCaller({ ...dependencies, clock: { now: () => context.now } });

  return { ...entities, shifts, orgId, manager, store, context, now: context.now, callAs };
}
