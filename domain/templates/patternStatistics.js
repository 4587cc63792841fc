// Wall-clock figures of a repeating pattern whose anchor is a Monday. They need no time zone, so
// the editor can recompute them on every change.

import { range, sum, sumBy } from 'es-toolkit';

import { MAX_AVERAGING_WEEKS } from '../settings/index.js';
import { DAY_MINUTES, getMinuteOfDay, getWallClockMinutes } from '../time/index.js';
import { getTeamPatternEntry, isWholeWeekCycle } from './pattern.js';

/** Returns a team's shifts on `dayIndexes`, with `start` and `end` in minutes from the anchor. */
export function listTeamIntervals(template, teamIndex, dayIndexes) {
  return dayIndexes.flatMap((dayIndex) => {
    const entry = getTeamPatternEntry(template, teamIndex, dayIndex);
    if (entry.off) return [];
    const start = dayIndex * DAY_MINUTES + getMinuteOfDay(entry.start);
    return [{ start, end: start + getEntryMinutes(entry) }];
  });
}

function getEntryMinutes(entry) {
  return entry.off ? 0 : getWallClockMinutes({ startTime: entry.start, endTime: entry.end });
}

function getEntryPaidMinutes(entry) {
  return entry.off ? 0 : getEntryMinutes(entry) - entry.breakMinutes;
}

// 7 is prime, so in any other cycle than one of whole weeks every day falls on a Monday in turn.
function listMondayCycleDays(template) {
  const days = range(template.cycleDays);
  if (!isWholeWeekCycle(template)) return days;
  return days.filter((day) => template.teamOffsets.some((offset) => (day + offset) % 7 === 0));
}

function getPeakAverageHours(template, weekCount) {
  const { cycleDays, pattern } = template;
  const paidMinutesByDay = pattern.map(getEntryPaidMinutes);
  const wholeCycleMinutes = Math.floor((weekCount * 7) / cycleDays) * sum(paidMinutesByDay);
  const remainderOffsets = range((weekCount * 7) % cycleDays);
  const remainderMinutes = listMondayCycleDays(template).map((firstDay) =>
    sumBy(remainderOffsets, (offset) => paidMinutesByDay[(firstDay + offset) % cycleDays]),
  );
  return (wholeCycleMinutes + Math.max(...remainderMinutes)) / (60 * weekCount);
}

function getMinRestHours(template) {
  const intervals = listTeamIntervals(template, 0, range(2 * template.cycleDays));
  const restMinutes = intervals.slice(1).map(({ start }, index) => start - intervals[index].end);
  return Math.min(...restMinutes) / 60;
}

function getMaxConsecutiveDays({ pattern }) {
  if (pattern.every((entry) => !entry.off)) return Infinity;
  let maxDayCount = 0;
  let dayCount = 0;
  for (const entry of [...pattern, ...pattern]) {
    dayCount = entry.off ? 0 : dayCount + 1;
    maxDayCount = Math.max(maxDayCount, dayCount);
  }
  return maxDayCount;
}

/**
 * Returns the working-time figures of a pattern. `minRestHours` is negative when two shifts
 * overlap, and `maxConsecutiveDays` is Infinity when the pattern has no day off.
 * @param {import('./entities.js').Template} template
 */
export function getPatternStatistics(template) {
  const { pattern, cycleDays } = template;
  return {
    averageWeeklyHours: (sumBy(pattern, getEntryPaidMinutes) * 7) / (cycleDays * 60),
    maxWeeklyHours: getPeakAverageHours(template, 1),
    maxShiftHours: Math.max(...pattern.map(getEntryMinutes)) / 60,
    minRestHours: getMinRestHours(template),
    maxConsecutiveDays: getMaxConsecutiveDays(template),
  };
}

/**
 * Returns the limits that the pattern itself breaks, whoever works it.
 * @param {import('./entities.js').Template} template
 * @param {Constraints} constraints
 * @returns {{ ruleName: string, actualValue: number, limitValue: number }[]}
 */
export function findPatternViolations(template, constraints) {
  const statistics = getPatternStatistics(template);
  const maximums = {
    maxShiftHours: statistics.maxShiftHours,
    maxHoursWeek: getPeakAverageHours(template, constraints.averagingWeeks),
    maxConsecutiveDays: statistics.maxConsecutiveDays,
  };
  const violations = Object.entries(maximums)
    .map(([ruleName, actualValue]) => ({
      ruleName,
      actualValue,
      limitValue: constraints[ruleName],
    }))
    .filter(({ actualValue, limitValue }) => actualValue > limitValue);
  const { minRestHours } = statistics;
  if (minRestHours < 0) {
    violations.push({ ruleName: 'overlap', actualValue: -minRestHours, limitValue: 0 });
  } else if (minRestHours < constraints.minRestHours) {
    const limitValue = constraints.minRestHours;
    violations.push({ ruleName: 'minRestHours', actualValue: minRestHours, limitValue });
  }
  return violations;
}

/** Returns the smallest `averagingWeeks` under which the pattern meets `maxHoursWeek`, or null. */
export function findPassingAveragingWeeks(template, { maxHoursWeek }) {
  const weekCounts = range(1, MAX_AVERAGING_WEEKS + 1);
  return weekCounts.find((count) => getPeakAverageHours(template, count) <= maxHoursWeek) ?? null;
}
