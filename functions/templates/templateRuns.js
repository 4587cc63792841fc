import { DomainError, assertCanEditDepartment, isUnderstaffed } from '@rotaline/domain';

import { recordAuditEntry, runTransaction } from '../core/index.js';
import { changeShiftsInChunks } from '../roster/index.js';

function isUneditedFutureDraft(shift, now) {
  return shift.status === 'draft' && !shift.isEdited && shift.start > now;
}

function listRunShifts({ store }, runId) {
  return store.listDocuments(store.getCollection('shifts').where('templateRunId', '==', runId));
}

/** Counts a run's shifts as they are now. `deletableCount` is what `deleteTemplateRun` deletes. */
export async function summariseTemplateRun(context, { runId }) {
  const shifts = await listRunShifts(context, runId);
  const countShifts = (predicate) => shifts.filter(predicate).length;
  return {
    draftCount: countShifts(({ status }) => status === 'draft'),
    publishedCount: countShifts(({ status }) => status === 'published'),
    understaffedCount: countShifts(isUnderstaffed),
    deletableCount: countShifts((shift) => isUneditedFutureDraft(shift, context.now)),
  };
}

async function deleteRunDocument(context, run) {
  const { store } = context;
  const [currentRun, department] = await Promise.all([
    store.findDocument('templateRuns', run.id),
    store.getDocument('departments', run.departmentId),
  ]);
  if (!currentRun) return;
  if (currentRun.committedShiftCount !== run.committedShiftCount) {
    throw new DomainError('runInProgress', `runId ${run.id} committed shifts during its deletion`);
  }
  const templateName = run.template.name;
  store.deleteDocument('templateRuns', run.id);
  recordAuditEntry(context, {
    entity: 'templateRun',
    entityId: run.id,
    action: 'delete',
    eventName: 'templateRunDeleted',
    messageParams: { templateName, departmentName: department.name },
    before: { templateName, fromDate: run.fromDate, toDate: run.toDate },
    departmentId: run.departmentId,
  });
}

/**
 * Deletes a run and its unedited future drafts. The run is deleted last, so that a repeated call
 * finishes an interrupted one.
 * @returns {Promise<{ deletedShiftCount: number }>}
 */
export async function deleteTemplateRun(context, { runId }) {
  const run = await context.store.findDocument('templateRuns', runId);
  if (!run) return { deletedShiftCount: 0 };
  assertCanEditDepartment(context.caller, run.departmentId);
  const deletedShiftCount = await changeShiftsInChunks(context, {
    shifts: await listRunShifts(context, runId),
    changeShift: (shift) => (isUneditedFutureDraft(shift, context.now) ? null : shift),
    auditEntry: {
      entity: 'templateRun',
      entityId: runId,
      action: 'delete',
      eventName: 'templateDraftsDeleted',
    },
  });
  await runTransaction(context, (transactionContext) => deleteRunDocument(transactionContext, run));
  return { deletedShiftCount };
}
