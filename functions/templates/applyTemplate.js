import { DomainError } from '@rotaline/domain';

import { commitDrafts } from './commitDrafts.js';
import { loadTemplateRun } from './loadTemplateRun.js';
import { previewDrafts } from './previewDrafts.js';

/** Returns the shifts and conflicts that `applyTemplate` would produce from the same input. */
export async function previewTemplateRun(context, input) {
  const { draftSet } = await loadTemplateRun(context, input);
  return previewDrafts(context, draftSet, input.overrides);
}

async function recordRunProgress({ store }, run, progress) {
  const { chunkIndex, createdCount, remainingCount, resumeDate } = progress;
  // Only the first chunk creates the run, so deleting a run stops a commit that is in progress.
  const currentRun =
    chunkIndex === 0 && run.committedShiftCount === 0
      ? ((await store.findDocument('templateRuns', run.id)) ?? run)
      : await store.getDocument('templateRuns', run.id);
  if (currentRun.resumeDate === null) {
    if (createdCount === 0) return;
    throw new DomainError('runEnded', `runId ${run.id} was truncated during its commit`);
  }
  const committedShiftCount = currentRun.committedShiftCount + createdCount;
  const plannedShiftCount = committedShiftCount + remainingCount;
  if (plannedShiftCount === 0) return;
  const progressFields = { committedShiftCount, plannedShiftCount, resumeDate };
  store.setDocument('templateRuns', { ...currentRun, ...progressFields });
}

/**
 * Creates a run's draft shifts, or finishes the interrupted run that has the same `runId`. A run
 * that would create no shift is not stored.
 * @returns {Promise<{ committedShiftCount: number }>} The total of the run.
 */
export async function applyTemplate(callContext, input) {
  const { run, draftSet } = await loadTemplateRun(callContext, input);
  const createdShiftCount = await commitDrafts(callContext, {
    draftSet,
    decisions: input,
    auditEntry: {
      entity: 'templateRun',
      entityId: run.id,
      eventName: 'templateApplied',
      messageParams: { templateName: run.template.name },
      after: { templateName: run.template.name, fromDate: run.fromDate, toDate: run.toDate },
    },
    recordProgress: (context, progress) => recordRunProgress(context, run, progress),
  });
  return { committedShiftCount: run.committedShiftCount + createdShiftCount };
}
