import { DomainError, assertCanEditDepartment, normaliseSearchText } from '@rotaline/domain';
import { isEqual, uniqBy, xor } from 'es-toolkit';

import { getEditableDepartment, recordAuditEntry, runTransaction } from '../core/index.js';

async function getAuditFields(store, team) {
  if (!team) return null;
  const members = await store.getDocuments('members', team.memberIds);
  return { name: team.name, teamMembers: members.map(({ name }) => name).sort() };
}

async function recordTeamChange(context, { before, after, action, eventName }) {
  const team = after ?? before;
  recordAuditEntry(context, {
    entity: 'team',
    entityId: team.id,
    action,
    eventName,
    messageParams: { teamName: team.name },
    before: await getAuditFields(context.store, before),
    after: await getAuditFields(context.store, after),
    departmentId: team.departmentId,
    memberIds: xor(before?.memberIds ?? [], after?.memberIds ?? []),
  });
}

async function assertNamesUnique({ store }, teams) {
  const departmentIds = teams.map(({ departmentId }) => departmentId);
  const collection = store.getCollection('teams');
  const storedTeams = await store.listDocumentsIn(collection, 'departmentId', 'in', departmentIds);
  const nameKeys = new Set();
  for (const { departmentId, name } of uniqBy([...teams, ...storedTeams], ({ id }) => id)) {
    const nameKey = `${departmentId}|${normaliseSearchText(name)}`;
    if (nameKeys.has(nameKey)) {
      const message = `departmentId ${departmentId} already has a team with name ${name}`;
      throw new DomainError('teamNameTaken', message, { name });
    }
    nameKeys.add(nameKey);
  }
}

async function saveTeam(context, team) {
  const { store } = context;
  const [before, members] = await Promise.all([
    store.findDocument('teams', team.id),
    store.getDocuments('members', team.memberIds),
  ]);
  if (before && before.departmentId !== team.departmentId) {
    throw new DomainError(
      'teamNotInDepartment',
      `departmentId ${team.departmentId} has no team with id ${team.id}`,
    );
  }
  const memberIds = members.filter(({ status }) => status !== 'removed').map(({ id }) => id);
  const after = { ...team, memberIds };
  if (isEqual(before, after)) return;
  store.setDocument('teams', after);
  await recordTeamChange(context, {
    before,
    after,
    action: before ? 'update' : 'create',
    eventName: before ? 'teamUpdated' : 'teamCreated',
  });
}

/** Creates or replaces teams, all or none. Removed members are left out. */
export function saveTeams(callContext, { teams }) {
  return runTransaction(callContext, async (context) => {
    for (const { departmentId } of uniqBy(teams, (team) => team.departmentId)) {
      await getEditableDepartment(context, departmentId);
    }
    await assertNamesUnique(context, teams);
    await Promise.all(teams.map((team) => saveTeam(context, team)));
  });
}

/** Deletes a team. Its people keep their shifts. */
export function deleteTeam(callContext, { teamId }) {
  return runTransaction(callContext, async (context) => {
    const { store, caller } = context;
    const before = await store.findDocument('teams', teamId);
    if (!before) return;
    assertCanEditDepartment(caller, before.departmentId);
    store.deleteDocument('teams', teamId);
    const change = { before, after: null, action: 'delete', eventName: 'teamDeleted' };
    await recordTeamChange(context, change);
  });
}
