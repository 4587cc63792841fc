import { getAddedOvertimeMinutes, getWeeklyMinutes } from '../rules/index.js';

/**
 * Compares one member's week before and after a change.
 * @param {{ shiftsBefore: object[], shiftsAfter: object[], date: string, constraints: object }} input
 *   `date` selects the Monday–Sunday week.
 * @returns {{ weeklyHours: number, overtimeHours: number, addedOvertimeHours: number }} After the change.
 */
export function getWorkload({ shiftsBefore, shiftsAfter, date, constraints }) {
  const minutesBefore = getWeeklyMinutes(shiftsBefore, date);
  const minutesAfter = getWeeklyMinutes(shiftsAfter, date);
  const addedMinutes = minutesAfter - minutesBefore;
  return {
    weeklyHours: minutesAfter / 60,
    overtimeHours: getAddedOvertimeMinutes(0, minutesAfter, constraints) / 60,
    addedOvertimeHours: getAddedOvertimeMinutes(minutesBefore, addedMinutes, constraints) / 60,
  };
}
