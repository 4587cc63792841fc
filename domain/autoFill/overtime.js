import { getAddedOvertimeMinutes } from '../rules/overtime.js';
import { NO_VIOLATIONS, createError } from '../rules/rules.js';
import { createScheduleEntry, getWeekMinutes } from '../rules/schedule.js';
import { getEpochWeekStartDay } from '../time/index.js';

/** The extra rule of a run with `allowOvertime: false`. Its signature is that of rules/rules.js. */
export function checkOvertime(schedule, entry) {
  const weekMinutes = getWeekMinutes(schedule, entry.epochWeek);
  const minutes = getAddedOvertimeMinutes(weekMinutes, entry.paidMinutes, schedule.constraints);
  if (minutes === 0) return NO_VIOLATIONS;
  const firstDay = getEpochWeekStartDay(entry.epochWeek);
  return [createError('overtime', minutes / 60, 0, { firstDay, lastDay: firstDay + 6 })];
}

/** Returns true when adding `shift` to `schedule` would add overtime. */
export function addsOvertime(schedule, shift) {
  return checkOvertime(schedule, createScheduleEntry(shift)).length > 0;
}
