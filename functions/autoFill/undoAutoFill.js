import { assertCanEditDepartment, removeShiftMember } from '@rotaline/domain';
import { groupBy } from 'es-toolkit';

import { runTransaction } from '../core/index.js';
import { changeShiftsInChunks } from '../roster/index.js';
import { findRun, listRunAdditions } from './autoFillRuns.js';

function revertShift({ caller, now }, shift, additions) {
  if (shift.status === 'cancelled' || shift.start <= now) return shift;
  const memberIds = additions.flatMap((addition) => addition.memberIds);
  const revertedShift = memberIds.reduce(removeShiftMember, shift);
  if (revertedShift === shift) return shift;
  assertCanEditDepartment(caller, shift.departmentId);
  return { ...revertedShift, isOpen: shift.isOpen || additions.some(({ wasOpen }) => wasOpen) };
}

/**
 * Removes the assignments of the caller's latest run from the shifts that have not started, and
 * reopens those that were open. Does nothing when `runId` is not that run or is already undone.
 * @returns {Promise<{ revertedShiftCount: number }>}
 */
export async function undoAutoFill(callContext, { runId }) {
  const run = await findRun(callContext, runId);
  if (!run) return { revertedShiftCount: 0 };

  const additionsByShiftId = groupBy(
    await listRunAdditions(callContext, run),
    ({ shiftId }) => shiftId,
  );
  const revertedShiftCount = await changeShiftsInChunks(callContext, {
    shifts: await callContext.store.getDocuments('shifts', Object.keys(additionsByShiftId)),
    changeShift: (shift) => revertShift(callContext, shift, additionsByShiftId[shift.id]),
    auditEntry: { action: 'unassign', eventName: 'autoFillUndone' },
  });
  await runTransaction(callContext, async (context) => {
    if (await findRun(context, runId)) {
      context.store.deleteDocument('autoFillRuns', run.id);
    }
  });
  return { revertedShiftCount };
}
