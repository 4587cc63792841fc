import { range, sortBy } from 'es-toolkit';

import { DAY_MINUTES, getMinuteOfDay } from '../time/index.js';
import { listShiftTypes } from './pattern.js';
import { listTeamIntervals } from './patternStatistics.js';

function countCoveredMinutes(sortedIntervals, windowStart, windowEnd) {
  let coveredMinutes = 0;
  let cursor = windowStart;
  for (const { start, end } of sortedIntervals) {
    const clippedEnd = Math.min(end, windowEnd);
    coveredMinutes += Math.max(0, clippedEnd - Math.max(start, cursor));
    cursor = Math.max(cursor, clippedEnd);
  }
  return coveredMinutes;
}

/**
 * Returns, for each day of the cycle, the hours during which at least one team works. A day runs
 * from the pattern's earliest start time, so Friday's 22:00–06:00 counts wholly toward Friday.
 * @param {import('./entities.js').Template} template
 * @returns {{ hoursByDay: number[], covers24x7: boolean, uncoveredDayCount: number }}
 */
export function getPatternCoverage(template) {
  const { cycleDays, pattern, teamOffsets } = template;
  const startMinutes = listShiftTypes(pattern).map(({ start }) => getMinuteOfDay(start));
  const dayStartMinute = Math.min(DAY_MINUTES, ...startMinutes);
  const sortedIntervals = sortBy(
    teamOffsets.flatMap((_, teamIndex) =>
      listTeamIntervals(template, teamIndex, range(-1, cycleDays)),
    ),
    ['start'],
  );
  const hoursByDay = range(cycleDays).map((dayIndex) => {
    const windowStart = dayIndex * DAY_MINUTES + dayStartMinute;
    return countCoveredMinutes(sortedIntervals, windowStart, windowStart + DAY_MINUTES) / 60;
  });
  return {
    hoursByDay,
    covers24x7: hoursByDay.every((hours) => hours === 24),
    uncoveredDayCount: hoursByDay.filter((hours) => hours === 0).length,
  };
}
