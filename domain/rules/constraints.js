import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getWeekRange,
  getWeekStartDate,
} from '../time/index.js';

export const DEFAULT_CONSTRAINTS = {
  maxHoursWeek: 48,
  minRestHours: 11,
  maxShiftHours: 12,
  maxConsecutiveDays: 6,
  overtimeAfterHoursWeek: 40,
  averagingWeeks: 1,
};

// Overrides can extend a run past maxConsecutiveDays, and its violation states the whole length.
const OVERRIDDEN_RUN_DAY_COUNT = 7;

/**
 * Returns the `startDate` range of the assigned shifts that the rules need in order to check any
 * shift that starts in [fromDate, toDate].
 * @param {{ fromDate: string, toDate: string, constraints: Constraints }} parameters
 * @returns {{ fromDate: string, toDate: string }}
 */
export function getScheduleRange({ fromDate, toDate, constraints }) {
  const { maxConsecutiveDays, minRestHours, averagingWeeks = 1 } = constraints;
  const marginDayCount = Math.max(
    maxConsecutiveDays + OVERRIDDEN_RUN_DAY_COUNT,
    Math.ceil(minRestHours / 24) + 2,
  );
  const averagingDayCount = (averagingWeeks - 1) * 7;
  return {
    fromDate: getEarlierDate(
      addDays(fromDate, -marginDayCount),
      addDays(getWeekStartDate(fromDate), -averagingDayCount),
    ),
    toDate: getLaterDate(
      addDays(toDate, marginDayCount),
      addDays(getWeekRange(toDate).toDate, averagingDayCount),
    ),
  };
}
