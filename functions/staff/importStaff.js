import { applyProfileChanges, DomainError } from '@rotaline/domain';
import { chunk } from 'es-toolkit';

import { recordAuditEntry, runTransaction } from '../core/index.js';
import { loadImportPlan } from './loadImportPlan.js';
import { recordProfileChanges } from './memberAudit.js';
import { assertEmailEditable, assertManagerRemains } from './memberGuards.js';
import { syncShiftMemberNames } from './syncShiftMemberNames.js';
import { writeMemberChanges } from './writeMemberChanges.js';

// Both keep a commit under 10 MiB. An update may also rewrite every request of its member.
const ADDITION_CHUNK_SIZE = 250;
const UPDATE_CHUNK_SIZE = 30;

// The plan is made outside any transaction. A count that has changed since then means that another
// call, such as a timed-out attempt at this import, may have added the same entities.
async function assertDocumentCount({ store }, collectionName, expectedCount) {
  const count = await store.countDocuments(store.getCollection(collectionName));
  if (count !== expectedCount) {
    throw new DomainError(
      'busy',
      `${collectionName} has ${count} documents, expected ${expectedCount}`,
    );
  }
}

async function createSitesAndDepartments(context, plan) {
  const { newSites, newDepartments, sitesById } = plan;
  await assertDocumentCount(context, 'departments', plan.storedDepartmentCount);
  const recordCreation = ({ id, name }, entry) =>
    recordAuditEntry(context, { entityId: id, action: 'create', after: { name }, ...entry });

  for (const site of newSites) {
    context.store.setDocument('sites', { ...site, orgId: context.orgId });
    recordCreation(site, {
      entity: 'site',
      eventName: 'siteCreated',
      messageParams: { siteName: site.name },
    });
  }
  for (const department of newDepartments) {
    context.store.setDocument('departments', department);
    recordCreation(department, {
      entity: 'department',
      eventName: 'departmentCreated',
      messageParams: {
        departmentName: department.name,
        siteName: sitesById[department.siteId].name,
      },
      departmentId: department.id,
    });
  }
}

async function addMembers(context, newMembers, { importId, expectedCount }) {
  await assertDocumentCount(context, 'members', expectedCount);
  await writeMemberChanges(
    context,
    newMembers.map((after) => ({ before: null, after })),
  );
  recordAuditEntry(context, {
    entity: 'member',
    entityId: importId,
    action: 'create',
    eventName: 'staffImported',
    messageParams: { count: newMembers.length },
    memberIds: newMembers.map(({ id }) => id),
  });
}

async function updateMembers(context, memberIds, fieldsById) {
  const members = await context.store.getDocuments('members', memberIds);
  const changes = members
    .filter((member) => member.status !== 'removed')
    .map((before) => ({ before, after: applyProfileChanges(before, fieldsById.get(before.id)) }));
  changes.forEach(assertEmailEditable);
  await assertManagerRemains(context, changes);
  await recordProfileChanges(context, await writeMemberChanges(context, changes));
}

/** Returns the fields to change by member id, with the confirmed role changes only. */
function getConfirmedFields({ updates, roleChanges }, roleChangeMemberIds) {
  const fieldsById = new Map(updates.map(({ member, changes }) => [member.id, changes]));
  const confirmedIds = new Set(roleChangeMemberIds);
  for (const { member, appRole } of roleChanges) {
    if (confirmedIds.has(member.id)) {
      fieldsById.set(member.id, { ...fieldsById.get(member.id), appRole });
    }
  }
  return fieldsById;
}

/**
 * Adds and updates the people in `text`, and skips the rows that have errors. It mails nobody. A
 * repeated call finishes an interrupted one, because committed rows then compare as unchanged.
 * @returns {Promise<{ addedCount: number, updatedCount: number }>}
 */
export async function importStaff(callContext, { roleChangeMemberIds, ...input }) {
  const plan = await loadImportPlan(callContext, input);
  const newMembers = plan.additions.map(({ member }) => member);
  const fieldsById = getConfirmedFields(plan, roleChangeMemberIds);

  await runTransaction(callContext, (context) => createSitesAndDepartments(context, plan));
  // Shifts come before their members: once a member has the new name, a retry sees no rename.
  const renames = [...fieldsById]
    .filter(([, { name }]) => name)
    .map(([id, { name }]) => ({ id, name }));
  await syncShiftMemberNames(callContext, renames);
  for (const memberIds of chunk([...fieldsById.keys()], UPDATE_CHUNK_SIZE)) {
    await runTransaction(callContext, (context) => updateMembers(context, memberIds, fieldsById));
  }
  for (const [chunkIndex, members] of chunk(newMembers, ADDITION_CHUNK_SIZE).entries()) {
    const expectedCount = plan.storedMemberCount + chunkIndex * ADDITION_CHUNK_SIZE;
    await runTransaction(callContext, (context) =>
      addMembers(context, members, { importId: plan.importId, expectedCount }),
    );
  }
  return {
    addedCount: newMembers.length,
    updatedCount: fieldsById.size,
  };
}
