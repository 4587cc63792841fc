import {
  DomainError,
  assertCanEditDepartment,
  getShiftDateRange,
  isUnderstaffed,
} from '@rotaline/domain';
import { isEqual } from 'es-toolkit';

import { recordAuditEntry, runTransaction } from '../core/index.js';
import { changeShiftsInChunks } from '../roster/index.js';

function isUneditedFutureDraft(shift, now) {
  return shift.status === 'draft' && !shift.isEdited && shift.start > now;
}

function isCurrentShift({ status }) {
  return status !== 'cancelled';
}

function createRunShiftQuery(store, runId) {
  return store.getCollection('shifts').where('templateRunId', '==', runId);
}

function listRunShifts({ store }, runId) {
  return store.listDocuments(createRunShiftQuery(store, runId));
}

/**
 * Counts a run's shifts as they are now. `deleteTemplateRun` would delete `deletableCount` of them
 * and keep `keptCount`.
 */
export async function summariseTemplateRun(context, { runId }) {
  const shifts = await listRunShifts(context, runId);
  const countShifts = (predicate) => shifts.filter(predicate).length;
  const deletableCount = countShifts((shift) => isUneditedFutureDraft(shift, context.now));
  return {
    draftCount: countShifts(({ status }) => status === 'draft'),
    publishedCount: countShifts(({ status }) => status === 'published'),
    understaffedCount: countShifts(isUnderstaffed),
    deletableCount,
    keptCount: countShifts(isCurrentShift) - deletableCount,
  };
}

function truncateRun(run, shifts) {
  return {
    ...run,
    ...getShiftDateRange(shifts),
    plannedShiftCount: shifts.length,
    committedShiftCount: shifts.length,
    resumeDate: null,
  };
}

function getAuditFields({ template, fromDate, toDate }) {
  return { templateName: template.name, fromDate, toDate };
}

async function truncateOrDeleteRun(context, run) {
  const { store } = context;
  const [before, department, shifts] = await Promise.all([
    store.findDocument('templateRuns', run.id),
    store.getDocument('departments', run.departmentId),
    store.listDocuments(createRunShiftQuery(store, run.id).select('status', 'startDate')),
  ]);
  if (!before) return;
  if (before.committedShiftCount > run.committedShiftCount) {
    throw new DomainError('runInProgress', `runId ${run.id} committed shifts during its deletion`);
  }
  const keptShifts = shifts.filter(isCurrentShift);
  const after = keptShifts.length > 0 ? truncateRun(before, keptShifts) : null;
  if (isEqual(before, after)) return;
  if (after) store.setDocument('templateRuns', after);
  else store.deleteDocument('templateRuns', run.id);
  recordAuditEntry(context, {
    entity: 'templateRun',
    entityId: run.id,
    action: after ? 'update' : 'delete',
    eventName: after ? 'templateRunEnded' : 'templateRunDeleted',
    messageParams: { templateName: run.template.name, departmentName: department.name },
    before: getAuditFields(before),
    after: after && getAuditFields(after),
    departmentId: run.departmentId,
  });
}

/**
 * Deletes a run's unedited future drafts. If it has other shifts, the run is truncated to their
 * dates and keeps its `anchorDate` for the next run; otherwise it is deleted. The run is written
 * last, so that a repeated call finishes an interrupted one.
 * @returns {Promise<{ deletedShiftCount: number }>}
 */
export async function deleteTemplateRun(callContext, { runId }) {
  const run = await callContext.store.findDocument('templateRuns', runId);
  if (!run) return { deletedShiftCount: 0 };
  assertCanEditDepartment(callContext.caller, run.departmentId);
  const deletedShiftCount = await changeShiftsInChunks(callContext, {
    shifts: await listRunShifts(callContext, runId),
    changeShift: (shift) => (isUneditedFutureDraft(shift, callContext.now) ? null : shift),
    auditEntry: {
      entity: 'templateRun',
      entityId: runId,
      action: 'delete',
      eventName: 'templateDraftsDeleted',
    },
  });
  await runTransaction(callContext, (context) => truncateOrDeleteRun(context, run));
  return { deletedShiftCount };
}
