import {
  assertMemberNotRemoved,
  assertWithinLimit,
  DomainError,
  UNIQUE_FIELD_NAMES,
} from '@rotaline/domain';
import { difference } from 'es-toolkit';

import { createActiveRoleQuery, getEditableDepartment } from '../core/index.js';

/** Returns the member, or throws `notFound` or `memberRemoved`. */
export async function getCurrentMember({ store }, memberId) {
  const member = await store.getDocument('members', memberId);
  assertMemberNotRemoved(member);
  return member;
}

/** Returns the member who is not removed and whose field has `value`, or null. */
export async function findCurrentMember({ store }, fieldName, value) {
  const members = await store.listDocuments(
    store.getCollection('members').where(fieldName, '==', value),
  );
  return members.find((member) => member.status !== 'removed') ?? null;
}

/**
 * Throws unless the organisation allows the change.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeMemberChanges.js').MemberChange} change
 */
export async function assertMemberChangeAllowed(context, change) {
  const { before, after } = change;
  if (before) assertMemberNotRemoved(before);
  assertEmailEditable(change);
  await assertManagerRemains(context, [change]);
  for (const fieldName of UNIQUE_FIELD_NAMES) await assertFieldUnique(context, change, fieldName);
  const addedDepartmentIds = difference(after.departmentIds, before?.departmentIds ?? []);
  await Promise.all(addedDepartmentIds.map((id) => getEditableDepartment(context, id)));
  if (!before) assertWithinLimit('memberCount', (await countCurrentMembers(context)) + 1);
}

/** The address is the sign-in credential, so changing it would hand the account to someone else. */
export function assertEmailEditable({ before, after }) {
  if (before?.status === 'active' && before.email !== after.email) {
    throw new DomainError('emailLocked', `email of memberId ${before.id} is fixed after sign-in`, {
      memberName: before.name,
    });
  }
}

/** Throws `lastManager` when `changes` leave no manager who has signed in. */
export async function assertManagerRemains({ store }, changes) {
  const demotions = changes.filter(
    ({ before, after }) => isActiveManager(before) && !isActiveManager(after),
  );
  if (demotions.length === 0) return;
  const managers = await store.listDocuments(createActiveRoleQuery(store, 'manager'));
  if (managers.length <= demotions.length) {
    const { id, name } = demotions[0].before;
    throw new DomainError('lastManager', `memberId ${id} is the last active manager`, {
      memberName: name,
    });
  }
}

function isActiveManager(member) {
  return member?.status === 'active' && member.appRole === 'manager';
}

async function assertFieldUnique(context, { before, after }, fieldName) {
  const value = after[fieldName];
  if (value === null || value === before?.[fieldName]) return;
  const existingMember = await findCurrentMember(context, fieldName, value);
  if (existingMember) {
    throw new DomainError(
      `${fieldName}Taken`,
      `${fieldName} belongs to memberId ${existingMember.id}`,
      {
        fieldName,
        memberName: existingMember.name,
      },
    );
  }
}

function countCurrentMembers({ store }) {
  return store.countDocuments(
    store.getCollection('members').where('status', 'in', ['invited', 'active']),
  );
}
