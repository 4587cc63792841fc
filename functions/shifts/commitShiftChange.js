import { getShiftMessageParams } from '@rotaline/domain';
import { isEqual, pick, uniq } from 'es-toolkit';

import { recordAuditEntry } from '../core/index.js';
import { getOverrideAuditFields, notifyShiftChanges, writeShiftChanges } from '../roster/index.js';

const AUDITED_FIELD_NAMES = [
  'name',
  'startDate',
  'startTime',
  'endTime',
  'breakMinutes',
  'requiredCount',
  'requiredSkills',
  'notes',
  'status',
  'isOpen',
];

function listDepartmentIds({ before, after }) {
  return uniq([before, after].filter(Boolean).map((shift) => shift.departmentId));
}

async function getAuditValues(store, { before, after }) {
  const departments = await store.getDocuments('departments', listDepartmentIds({ before, after }));
  const [previousValues, currentValues] = [before, after].map(
    (shift) =>
      shift && {
        ...pick(shift, AUDITED_FIELD_NAMES),
        departmentName: departments.find(({ id }) => id === shift.departmentId).name,
      },
  );
  if (!before || !after) return { before: previousValues, after: currentValues };
  const changedNames = Object.keys(currentValues).filter(
    (name) => !isEqual(previousValues[name], currentValues[name]),
  );
  return { before: pick(previousValues, changedNames), after: pick(currentValues, changedNames) };
}

/**
 * Writes a change to one shift's own fields, with its audit entry and notifications.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('../roster/writeShiftChanges.js').ShiftChange} change
 * @param {{ action: string, eventName: string }} auditEvent
 * @returns {Promise<?object>} The stored shift, or null when it was deleted.
 */
export async function commitShiftChange(context, change, auditEvent) {
  const [storedChange] = await writeShiftChanges(context, [change]);
  const shift = storedChange.after ?? storedChange.before;
  const entry = {
    ...auditEvent,
    entity: 'shift',
    entityId: shift.id,
    messageParams: getShiftMessageParams(shift),
    shiftId: shift.id,
    memberIds: shift.memberIds,
    ...(await getAuditValues(context.store, storedChange)),
    ...getOverrideAuditFields(Object.values(change.overrides ?? {})),
  };
  for (const departmentId of listDepartmentIds(change)) {
    recordAuditEntry(context, { ...entry, departmentId });
  }
  notifyShiftChanges(context, [storedChange]);
  return storedChange.after;
}
