import { partition, pick, range, sortBy } from 'es-toolkit';

/**
 * @typedef {object} DayAvailability One weekday as the editor shows it.
 * @property {'any' | 'only' | 'except' | 'none'} mode
 * @property {{ startTime: string, endTime: string }[]} periods Read for `only` and `except`.
 */

export const AVAILABILITY_MODES = ['any', 'only', 'except', 'none'];
export const MAX_PERIODS_PER_DAY = 4;
export const DEFAULT_AVAILABILITY_PERIOD = { startTime: '06:00', endTime: '14:00' };
const WHOLE_DAY = { startTime: '00:00', endTime: '00:00' };

/** Returns true when the `mode` of a DayAvailability reads its `periods`. */
export function hasAvailabilityPeriods({ mode }) {
  return mode === 'only' || mode === 'except';
}

/**
 * Converts seven days, Monday first, to Availability rows without `id` and `memberId`.
 * @param {DayAvailability[]} days
 */
export function toAvailabilityRows(days) {
  // One available row makes all time outside such rows unavailable. Free days then need a row, and
  // days off need none, which lets a Friday 22:00–06:00 run into a Saturday off.
  const isAllowList = days.some(({ mode }) => mode === 'only');

  return days.flatMap(({ mode, periods }, weekday) => {
    const createRows = (times, available) => times.map((time) => ({ weekday, ...time, available }));
    if (mode === 'only') return createRows(periods, true);
    if (mode === 'none') return isAllowList ? [] : createRows([WHOLE_DAY], false);
    const availableRows = isAllowList ? createRows([WHOLE_DAY], true) : [];
    return mode === 'except' ? [...availableRows, ...createRows(periods, false)] : availableRows;
  });
}

/**
 * The inverse of `toAvailabilityRows`.
 * @param {import('../entities.js').Availability[]} rows
 * @returns {DayAvailability[]}
 */
export function toAvailabilityDays(rows) {
  const isAllowList = rows.some((row) => row.available);

  return range(7).map((weekday) => {
    const dayRows = rows.filter((row) => row.weekday === weekday);
    const [availableRows, unavailableRows] = partition(dayRows, (row) => row.available);
    if (unavailableRows.some(isWholeDay) || (isAllowList && availableRows.length === 0)) {
      return createDay('none');
    }
    if (isAllowList && !availableRows.some(isWholeDay)) return createDay('only', availableRows);
    return unavailableRows.length > 0 ? createDay('except', unavailableRows) : createDay('any');
  });
}

function isWholeDay({ startTime, endTime }) {
  return startTime === WHOLE_DAY.startTime && endTime === WHOLE_DAY.endTime;
}

function createDay(mode, rows = [DEFAULT_AVAILABILITY_PERIOD]) {
  const periods = rows.map((row) => pick(row, ['startTime', 'endTime']));
  return { mode, periods: sortBy(periods, ['startTime']) };
}
