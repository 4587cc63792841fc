import { assertWithinLimit, haveShiftDetailsChanged, isUnderstaffed } from '@rotaline/domain';

import { closeObsoleteRequests } from './closeObsoleteRequests.js';
import { findOverlapUpdates } from './overlapMarks.js';
import { writeAssignments } from './writeAssignments.js';

/**
 * @typedef {object} ShiftChange At most one per shift in a call.
 * @property {?import('@rotaline/domain/entities.js').Shift} before As read in this transaction; null to create.
 * @property {?import('@rotaline/domain/entities.js').Shift} after Null to delete a draft.
 * @property {Record<string, ?{ reason: string, violations: { ruleName: string }[] }>} [overrides]
 *   By member id. Null clears the member's override.
 */

function getRevisionNumber({ before, after }) {
  if (!before) return 0;
  const isRevised = before.status !== after.status || haveShiftDetailsChanged(before, after);
  return before.revisionNumber + (isRevised ? 1 : 0);
}

/**
 * The only writer of shifts and assignments. It derives everything that follows from a change:
 * assignments and their reminders, overlap marks on both shifts, `isOpen`, the counters, and the end
 * of requests that no longer apply. Call it once per transaction.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {ShiftChange[]} changes
 * @param {object} [options]
 * @param {object[]} [options.nearbyShifts] The affected members' stored shifts within two days of the
 *   changes, when the transaction has already read them.
 * @param {string[]} [options.ignoredRequestIds] Requests that the transaction writes itself.
 * @returns {Promise<ShiftChange[]>} The changes with `after` as stored.
 */
export async function writeShiftChanges(
  context,
  changes,
  { nearbyShifts, ignoredRequestIds = [] } = {},
) {
  const { store, now } = context;
  const [overlapUpdates, overrideCounts] = await Promise.all([
    findOverlapUpdates(context, changes, nearbyShifts),
    writeAssignments(context, changes),
  ]);

  const storedChanges = changes.map((change, changeIndex) => {
    const { before, after } = change;
    if (!after) return change;
    assertWithinLimit('shiftMemberCount', after.memberIds.length);
    const derivedFields = {
      isOpen: after.isOpen && isUnderstaffed(after),
      overlappingMemberIds: overlapUpdates.get(after.id) ?? after.overlappingMemberIds,
      overrideCount: overrideCounts[changeIndex],
      revisionNumber: getRevisionNumber(change),
      updatedAt: Math.max(now, (before?.updatedAt ?? 0) + 1),
    };
    return { ...change, after: { ...after, ...derivedFields } };
  });

  for (const { before, after } of storedChanges) {
    if (after) store.setDocument('shifts', after);
    else store.deleteDocument('shifts', before.id);
    overlapUpdates.delete((before ?? after).id);
  }
  // The remaining updates belong to neighbouring shifts, which are otherwise unchanged.
  for (const [shiftId, overlappingMemberIds] of overlapUpdates) {
    store.updateDocument('shifts', shiftId, { overlappingMemberIds });
  }

  await closeObsoleteRequests(context, storedChanges, ignoredRequestIds);
  return storedChanges;
}
