import { createShiftInterval, getEpochDay, getWeekStartDate, listDates } from '../time/index.js';
import { getTeamPatternEntry, isWholeWeekCycle } from './pattern.js';

/**
 * Returns every team's shifts that start in [fromDate, toDate], ordered by date and team.
 * @param {object} parameters
 * @param {import('./entities.js').Template} parameters.template
 * @param {string} parameters.anchorDate The date on which a team with offset 0 works day 0.
 * @param {string} parameters.fromDate
 * @param {string} parameters.toDate
 * @param {string} parameters.timeZone
 * @returns {object[]} Shift intervals, each with `teamIndex`, `name` and `breakMinutes`.
 */
export function expandTemplate({ template, anchorDate, fromDate, toDate, timeZone }) {
  const anchorDay = getEpochDay(anchorDate ?? getDefaultAnchorDate({ template, fromDate }));
  return listDates(fromDate, toDate).flatMap((startDate) =>
    template.teamOffsets.flatMap((_, teamIndex) => {
      const entry = getTeamPatternEntry(template, teamIndex, getEpochDay(startDate) - anchorDay);
      if (entry.off) return [];
      const { name, breakMinutes = 0, start: startTime, end: endTime } = entry;
      const interval = createShiftInterval({ startDate, startTime, endTime, timeZone });
      return [{ teamIndex, name, breakMinutes, ...interval }];
    }),
  );
}

/**
 * Returns the anchor that continues `previousRun`, or else `fromDate`. The first run of a cycle of
 * whole weeks anchors on that week's Monday, so that its days stay on their weekdays.
 * @param {object} parameters
 * @param {import('./entities.js').Template} parameters.template
 * @param {string} parameters.fromDate
 * @param {import('./entities.js').TemplateRun} [parameters.previousRun] The latest run of that
 *   template in the department.
 */
export function getDefaultAnchorDate({ template, fromDate, previousRun }) {
  if (!isWholeWeekCycle(template)) return previousRun?.anchorDate ?? fromDate;
  if (previousRun && isWholeWeekCycle(previousRun.template)) return previousRun.anchorDate;
  return getWeekStartDate(fromDate);
}
