import { buildShiftNotifications } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';

import { createNotification, runTransaction } from '../core/index.js';
import { chunkShifts } from './chunkShifts.js';
import { recordBulkShiftChange } from './shiftAudit.js';
import { writeShiftChanges } from './writeShiftChanges.js';

function getLargerVersion({ before, after }) {
  return after && after.memberIds.length > before.memberIds.length ? after : before;
}

function buildChanges(shifts, changeShift) {
  return shifts
    .map((before) => ({ before, after: changeShift(before) }))
    .filter(({ before, after }) => after !== before);
}

/**
 * Applies `changeShift` to many shifts, one transaction per chunk, each with its audit entries. A
 * repeated call finishes an interrupted one, provided that `changeShift` skips finished shifts.
 * Each member gets one summary of the whole operation, with the first chunk that affects them.
 * @param {import('../core/runCallable.js').Context} callContext Not in a transaction.
 * @param {object} operation
 * @param {object[]} operation.shifts The candidates. Each is read again in its transaction.
 * @param {(shift: object) => ?object} operation.changeShift Returns the new shift, null to delete a
 *   draft, or its argument to skip it.
 * @param {(context: object, changes: object[]) => Promise<object[]>} [operation.reviseChanges] Runs in
 *   each chunk's transaction, and returns the changes to write.
 * @param {object} operation.auditEntry See `recordBulkShiftChange`.
 * @param {string[]} [operation.excludedMemberIds] Members who are not notified.
 * @returns {Promise<number>} The number of shifts changed.
 */
export async function changeShiftsInChunks(
  callContext,
  { shifts, changeShift, reviseChanges, auditEntry, excludedMemberIds = [] },
) {
  // In department order a chunk involves few members, which keeps its reads small.
  const plannedChanges = buildChanges(sortBy(shifts, ['departmentId', 'start', 'id']), changeShift);
  const summariesByMemberId = new Map(
    buildShiftNotifications(plannedChanges, callContext.now).map((summary) => [
      summary.memberId,
      summary,
    ]),
  );
  const notifiedMemberIds = new Set(excludedMemberIds);

  async function commitChunk(context, shiftIds) {
    const builtChanges = buildChanges(
      await context.store.getDocuments('shifts', shiftIds),
      changeShift,
    );
    const changes = (await reviseChanges?.(context, builtChanges)) ?? builtChanges;
    await Promise.all([
      writeShiftChanges(context, changes),
      recordBulkShiftChange(context, changes, auditEntry),
    ]);
    const notifications = buildShiftNotifications(changes, callContext.now).filter(
      ({ memberId }) => !notifiedMemberIds.has(memberId),
    );
    for (const notification of notifications) {
      createNotification(context, summariesByMemberId.get(notification.memberId) ?? notification);
    }
    return { changes, notifications };
  }

  let changedShiftCount = 0;
  for (const chunk of chunkShifts(plannedChanges.map(getLargerVersion))) {
    const shiftIds = chunk.map((shift) => shift.id);
    const { changes, notifications } = await runTransaction(callContext, (context) =>
      commitChunk(context, shiftIds),
    );
    for (const { memberId } of notifications) notifiedMemberIds.add(memberId);
    changedShiftCount += changes.length;
  }
  return changedShiftCount;
}
