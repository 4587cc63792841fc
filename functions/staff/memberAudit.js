import {
  describeProfileFields,
  getChangedProfileFields,
  PROFILE_FIELD_NAMES,
} from '@rotaline/domain';
import { keyBy } from 'es-toolkit';

import { recordAuditEntry } from '../core/index.js';

/** Records an organisation-wide entry about `member`. `entry` has at least `action` and `eventName`. */
export function recordMemberEvent(context, member, entry) {
  recordAuditEntry(context, {
    entity: 'member',
    entityId: member.id,
    messageParams: { memberId: member.id, memberName: member.name, email: member.email },
    memberIds: [member.id],
    ...entry,
  });
}

/**
 * Records one entry per member whose profile is new or changed, with the fields concerned.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeMemberChanges.js').MemberChange[]} changes
 */
export async function recordProfileChanges(context, changes) {
  const departmentIds = changes.flatMap(({ before, after }) => [
    ...(before?.departmentIds ?? []),
    ...after.departmentIds,
  ]);
  const departments = await context.store.getDocuments('departments', departmentIds);
  const departmentsById = keyBy(departments, (department) => department.id);

  for (const { before, after } of changes) {
    const fieldNames = before ? getChangedProfileFields(before, after) : PROFILE_FIELD_NAMES;
    if (fieldNames.length === 0) continue;
    recordMemberEvent(context, after, {
      action: before ? 'update' : 'create',
      eventName: getEventName(before, after),
      before: before && describeProfileFields(before, fieldNames, departmentsById),
      after: describeProfileFields(after, fieldNames, departmentsById),
    });
  }
}

function getEventName(before, after) {
  if (!before) return 'memberAdded';
  return before.appRole === after.appRole ? 'memberUpdated' : 'memberRoleChanged';
}
