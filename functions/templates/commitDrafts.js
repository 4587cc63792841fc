import { DomainError, summariseConflicts } from '@rotaline/domain';
import { difference, uniq } from 'es-toolkit';

import { getEditableDepartment, runTransaction } from '../core/index.js';
import { chunkShifts } from '../roster/index.js';
import { listConflictDigests } from './conflictDigests.js';
import { createMemberLoader } from './memberLoader.js';
import { planDrafts } from './planDrafts.js';
import { writeDrafts } from './writeDrafts.js';

function assertConflictsPreviewed(checkedDrafts, { conflictDigests }) {
  const missingDigestCount = difference(listConflictDigests(checkedDrafts), conflictDigests).length;
  if (missingDigestCount > 0) {
    throw new DomainError(
      'conflictsChanged',
      `${missingDigestCount} shifts have conflicts that conflictDigests does not include`,
    );
  }
}

function assertEmptiedShiftsAccepted(checkedDrafts, { acceptsEmptiedShifts }) {
  const { emptiedShiftCount } = summariseConflicts(checkedDrafts);
  if (emptiedShiftCount > 0 && !acceptsEmptiedShifts) {
    throw new DomainError(
      'conflictChoiceRequired',
      `emptiedShiftCount is ${emptiedShiftCount} and acceptsEmptiedShifts is false`,
    );
  }
}

function assertDepartmentsEditable(context, drafts) {
  const departmentIds = uniq(drafts.map(({ shift }) => shift.departmentId));
  return Promise.all(departmentIds.map((id) => getEditableDepartment(context, id)));
}

function getStaffedShift({ shift, memberIds }) {
  return { ...shift, memberIds };
}

/**
 * Creates the missing drafts of `draftSet` in time order, one transaction per chunk. The whole set
 * is checked before the first write, and each chunk again in its transaction, so a concurrent
 * assignment, leave or archiving is not missed. A repeated call finishes an interrupted one.
 * @param {import('../core/runCallable.js').Context} callContext Not in a transaction.
 * @param {object} operation
 * @param {import('./planDrafts.js').DraftSet} operation.draftSet
 * @param {{ overrides, conflictDigests, acceptsEmptiedShifts }} operation.decisions
 * @param {object} operation.auditEntry See `recordBulkShiftChange`.
 * @param {(context, progress) => Promise<void>} [operation.recordProgress] Runs in each transaction
 *   with `{ chunkIndex, createdCount, remainingCount, resumeDate }`.
 * @returns {Promise<number>} The number of shifts created.
 */
export async function commitDrafts(
  callContext,
  { draftSet, decisions, auditEntry, recordProgress },
) {
  const { overrides } = decisions;
  const options = { memberLoader: createMemberLoader(draftSet.drafts) };
  const { checkedDrafts } = await planDrafts(callContext, draftSet, overrides, options);
  assertConflictsPreviewed(checkedDrafts, decisions);
  assertEmptiedShiftsAccepted(checkedDrafts, decisions);

  async function commitChunk(context, drafts, progress) {
    const plan = await planDrafts(context, { ...draftSet, drafts }, overrides, options);
    assertConflictsPreviewed(plan.checkedDrafts, decisions);
    const createdCount = plan.checkedDrafts.length;
    await Promise.all([
      assertDepartmentsEditable(context, drafts),
      writeDrafts(context, plan, auditEntry),
      recordProgress?.(context, { ...progress, createdCount }),
    ]);
    return createdCount;
  }

  // With nothing left to create, one empty chunk still records that the work is complete.
  const chunks =
    checkedDrafts.length > 0
      ? chunkShifts(checkedDrafts, getStaffedShift, { isNotifying: false })
      : [[]];
  let nextDraftIndex = 0;
  let createdShiftCount = 0;
  for (const [chunkIndex, drafts] of chunks.entries()) {
    nextDraftIndex += drafts.length;
    const progress = {
      chunkIndex,
      remainingCount: checkedDrafts.length - nextDraftIndex,
      resumeDate: checkedDrafts[nextDraftIndex]?.shift.startDate ?? null,
    };
    createdShiftCount += await runTransaction(callContext, (context) =>
      commitChunk(context, drafts, progress),
    );
  }
  return createdShiftCount;
}
