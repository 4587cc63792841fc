import {
  assertCanEditDepartments,
  discardShift,
  getLaterDate,
  getLocalDate,
  isDateInRange,
} from '@rotaline/domain';
import { partition } from 'es-toolkit';

import { runTransaction } from '../core/index.js';
import { changeShiftsInChunks, listDepartmentShifts } from '../roster/index.js';

/**
 * @typedef {{ departmentIds: string[], fromDate?: string, toDate?: string }} ShiftSelection
 *   Has both dates, or neither to select every date.
 */

function isSelected(shift, selection, now) {
  return (
    shift.start > now &&
    shift.status !== 'cancelled' &&
    selection.departmentIds.includes(shift.departmentId) &&
    (!selection.fromDate || isDateInRange(shift.startDate, selection))
  );
}

async function listFutureShifts(context, selection) {
  const { timeZone } = await context.store.getOrganisation();
  const today = getLocalDate(context.now, timeZone);
  const fromDate = getLaterDate(selection.fromDate ?? today, today);
  const shifts = await listDepartmentShifts(context, { ...selection, fromDate });
  return shifts.filter((shift) => isSelected(shift, selection, context.now));
}

function closeShift(shift) {
  const cancelledShift = discardShift(shift);
  return shift.status === 'published'
    ? { ...cancelledShift, isCancelledByClosure: true }
    : cancelledShift;
}

async function discardFutureShifts(context, selection, auditEntry) {
  return changeShiftsInChunks(context, {
    shifts: await listFutureShifts(context, selection),
    changeShift: (shift) => (isSelected(shift, selection, context.now) ? closeShift(shift) : shift),
    auditEntry: { action: 'delete', ...auditEntry },
  });
}

/**
 * Counts the shifts that `closeDepartments` would discard, and the members it would notify.
 * @param {import('../core/runCallable.js').Context} context
 * @param {ShiftSelection} selection
 * @returns {Promise<{ publishedCount: number, draftCount: number, memberCount: number }>}
 */
export async function countFutureShifts(context, selection) {
  assertCanEditDepartments(context.caller, selection.departmentIds);
  const [drafts, publishedShifts] = partition(
    await listFutureShifts(context, selection),
    (shift) => shift.status === 'draft',
  );
  return {
    publishedCount: publishedShifts.length,
    draftCount: drafts.length,
    memberCount: new Set(publishedShifts.flatMap((shift) => shift.memberIds)).size,
  };
}

/**
 * Discards the selected shifts that have not started, then runs `markClosed` in a transaction. In
 * that order, an interrupted call leaves the departments open, so the user can repeat it. A second
 * pass discards shifts that were created during the first.
 * @param {import('../core/runCallable.js').Context} context Not in a transaction.
 * @param {{ selection: ShiftSelection, auditEntry: object, markClosed: Function }} operation
 * @returns {Promise<{ discardedShiftCount: number }>}
 */
export async function closeDepartments(context, { selection, auditEntry, markClosed }) {
  const firstPassCount = await discardFutureShifts(context, selection, auditEntry);
  await runTransaction(context, markClosed);
  const secondPassCount = await discardFutureShifts(context, selection, auditEntry);
  return { discardedShiftCount: firstPassCount + secondPassCount };
}
