import { addDays, getMonthRange, getWeekRange } from '@rotaline/domain';
import { t } from 'i18next';

function getPastRange(today, dayCount) {
  return { fromDate: addDays(today, 1 - dayCount), toDate: today };
}

function getFutureRange(today, dayCount) {
  return { fromDate: today, toDate: addDays(today, dayCount - 1) };
}

const RANGE_BUILDERS = {
  thisWeek: getWeekRange,
  lastWeek: (today) => getWeekRange(addDays(today, -7)),
  nextWeek: (today) => getWeekRange(addDays(today, 7)),
  thisMonth: getMonthRange,
  lastMonth: (today) => getMonthRange(today, -1),
  nextMonth: (today) => getMonthRange(today, 1),
  today: (today) => getPastRange(today, 1),
  last7Days: (today) => getPastRange(today, 7),
  last30Days: (today) => getPastRange(today, 30),
  next4Weeks: (today) => getFutureRange(today, 28),
  next8Weeks: (today) => getFutureRange(today, 56),
  next90Days: (today) => getFutureRange(today, 90),
};

/** Returns the `presets` of a date range picker, in the order of `presetNames`. */
export function createRangePresets(presetNames, today) {
  return presetNames.map((name) => ({
    label: t(`pickers.ranges.${name}`),
    ...RANGE_BUILDERS[name](today),
  }));
}
