import { getShiftDateRange, getShiftMessageParams } from '@rotaline/domain';
import { difference, groupBy, uniqBy, xor } from 'es-toolkit';

import { recordAuditEntry } from '../core/index.js';
import { getAssignmentId } from './writeAssignments.js';

/** Returns an audit entry's `overrideReason` and `overriddenViolations`. Nulls in `overrides` are ignored. */
export function getOverrideAuditFields(overrides) {
  const givenOverrides = overrides.filter(Boolean);
  const violations = givenOverrides
    .flatMap((override) => override.violations)
    .map(({ ruleName, actualValue = null, limitValue = null }) => ({
      ruleName,
      actualValue,
      limitValue,
    }));
  return {
    overrideReason: givenOverrides[0]?.reason ?? null,
    overriddenViolations: uniqBy(
      violations,
      ({ ruleName, actualValue }) => `${ruleName}|${actualValue}`,
    ),
  };
}

function recordAssignmentEntry(context, { before, after, overrides = {} }, memberId, action) {
  const isAssigned = action === 'assign';
  recordAuditEntry(context, {
    entity: 'assignment',
    entityId: getAssignmentId(after.id, memberId),
    action,
    eventName: isAssigned ? 'memberAssigned' : 'memberUnassigned',
    messageParams: {
      ...getShiftMessageParams(after),
      memberId,
      memberName: (isAssigned ? after : before).memberNames[memberId],
    },
    before: { assignedCount: before.memberIds.length },
    after: { assignedCount: after.memberIds.length },
    departmentId: after.departmentId,
    shiftId: after.id,
    memberIds: [memberId],
    ...getOverrideAuditFields([overrides[memberId]]),
  });
}

/** Records an `unassign` or `assign` entry, with its override, per member who leaves or joins an existing shift. */
export function recordAssignmentChanges(context, changes) {
  for (const change of changes) {
    const { before, after } = change;
    for (const memberId of difference(before.memberIds, after.memberIds)) {
      recordAssignmentEntry(context, change, memberId, 'unassign');
    }
    for (const memberId of difference(after.memberIds, before.memberIds)) {
      recordAssignmentEntry(context, change, memberId, 'assign');
    }
  }
}

function listAffectedMemberIds({ before, after }) {
  return before?.status === after?.status
    ? xor(before.memberIds, after.memberIds)
    : (after ?? before).memberIds;
}

/**
 * Records one entry per department for a bulk change. Its `messageParams` gain `departmentName`,
 * `count`, `fromDate` and `toDate`.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 * @param {object} entry At least `action` and `eventName`.
 */
export async function recordBulkShiftChange(context, changes, entry) {
  const changesByDepartmentId = groupBy(
    changes,
    ({ before, after }) => (after ?? before).departmentId,
  );
  const departments = await context.store.getDocuments(
    'departments',
    Object.keys(changesByDepartmentId),
  );
  for (const department of departments) {
    const departmentChanges = changesByDepartmentId[department.id];
    const shifts = departmentChanges.map(({ before, after }) => after ?? before);
    recordAuditEntry(context, {
      entity: 'department',
      entityId: department.id,
      ...entry,
      messageParams: {
        departmentName: department.name,
        count: shifts.length,
        ...getShiftDateRange(shifts),
        ...entry.messageParams,
      },
      departmentId: department.id,
      shiftIds: shifts.map((shift) => shift.id),
      memberIds: departmentChanges.flatMap(listAffectedMemberIds),
    });
  }
}
