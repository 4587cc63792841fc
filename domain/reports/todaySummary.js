import { sortBy } from 'es-toolkit';

import { isShiftRunning, isUnderstaffed, summariseStaffing } from '../shifts/index.js';

/**
 * Summarises the staffing of the shifts that start on `today` or are still running from the day
 * before. In `understaffedShifts`, those that have ended come last.
 * @param {import('../entities.js').Shift[]} shifts In time order, without cancelled shifts.
 * @param {{ today: string, now: number }} clock
 */
export function summariseToday(shifts, { today, now }) {
  const isRunning = (shift) => isShiftRunning(shift, now);
  const todayShifts = shifts.filter((shift) => shift.startDate === today || isRunning(shift));
  const runningShifts = todayShifts.filter(
    (shift) => shift.status === 'published' && isRunning(shift),
  );
  return {
    ...summariseStaffing(todayShifts),
    onShiftCount: new Set(runningShifts.flatMap((shift) => shift.memberIds)).size,
    draftCount: todayShifts.filter((shift) => shift.status === 'draft').length,
    understaffedShifts: sortBy(todayShifts.filter(isUnderstaffed), [(shift) => shift.end <= now]),
  };
}
