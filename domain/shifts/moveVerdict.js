import { findViolations, getWeeklyHours } from '../rules/index.js';

/**
 * Returns the violations and the weekly hours that a member would have on `shift`.
 * @param {object} schedule The parameters of `findViolations` other than `shift`.
 * @param {import('../entities.js').Shift} shift
 * @param {string} [fromShiftId] The shift that the member leaves.
 */
export function getMoveVerdict(schedule, shift, fromShiftId) {
  const assignedShifts = schedule.assignedShifts.filter(
    ({ id }) => id !== fromShiftId && id !== shift.id,
  );
  return {
    violations: findViolations({ ...schedule, assignedShifts, shift }),
    weeklyHours: getWeeklyHours([...assignedShifts, shift], shift.startDate),
  };
}
