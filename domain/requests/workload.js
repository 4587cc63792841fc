import { getWeeklyHours } from '../rules/index.js';

/**
 * Compares one member's week before and after a change.
 * @param {{ shiftsBefore: object[], shiftsAfter: object[], date: string, constraints: object }} input
 *   `date` selects the Monday–Sunday week.
 * @returns {{ weeklyHours: number, overtimeHours: number, addedOvertimeHours: number }} After the change.
 */
export function getWorkload({ shiftsBefore, shiftsAfter, date, constraints }) {
  const weeklyHours = getWeeklyHours(shiftsAfter, date);
  const overtimeHours = Math.max(0, weeklyHours - constraints.overtimeAfterHoursWeek);
  const addedHours = Math.max(0, weeklyHours - getWeeklyHours(shiftsBefore, date));
  return { weeklyHours, overtimeHours, addedOvertimeHours: Math.min(addedHours, overtimeHours) };
}
