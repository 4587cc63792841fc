import { runTransaction } from '../core/index.js';
import { assertShiftUnderstaffed, getEditableShift } from '../roster/index.js';
import { commitShiftChange } from './commitShiftChange.js';

/** Lists a shift under Open Shifts, or takes it off that list. */
export function setShiftOpen(callContext, { shiftId, isOpen }) {
  return runTransaction(callContext, async (context) => {
    const before = await getEditableShift(context, shiftId);
    if (before.isOpen === isOpen) return;
    if (isOpen) assertShiftUnderstaffed(before);
    const change = { before, after: { ...before, isOpen, isEdited: true } };
    await commitShiftChange(context, change, {
      action: 'update',
      eventName: isOpen ? 'shiftOpened' : 'shiftClosed',
    });
  });
}
