import { difference } from 'es-toolkit';

function listRemovedDepartmentIds({ before, after }) {
  return difference(before?.departmentIds ?? [], after.departmentIds);
}

function isRemoval({ after }) {
  return after.status === 'removed';
}

/**
 * Removes each member from the teams of the departments that their change removes, and a removed
 * member from every team. A member borrowed by another department's team stays in it.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('../staff/writeMemberChanges.js').MemberChange[]} memberChanges
 */
export async function syncMemberTeams({ store }, memberChanges) {
  const changes = memberChanges.filter(
    (change) => isRemoval(change) || listRemovedDepartmentIds(change).length > 0,
  );
  const teams = await store.listDocumentsIn(
    store.getCollection('teams'),
    'memberIds',
    'array-contains-any',
    changes.map(({ after }) => after.id),
  );
  for (const { id, departmentId, memberIds } of teams) {
    const removedMemberIds = changes
      .filter(
        (change) => isRemoval(change) || listRemovedDepartmentIds(change).includes(departmentId),
      )
      .map(({ after }) => after.id);
    store.updateDocument('teams', id, { memberIds: difference(memberIds, removedMemberIds) });
  }
}
