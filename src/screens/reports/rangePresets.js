import { addDays, getMonthRange, getWeekRange } from '@rotaline/domain';
import { t } from 'i18next';

const RANGE_BUILDERS = {
  thisWeek: getWeekRange,
  lastWeek: (today) => getWeekRange(addDays(today, -7)),
  nextWeek: (today) => getWeekRange(addDays(today, 7)),
  thisMonth: getMonthRange,
  lastMonth: (today) => getMonthRange(today, -1),
  nextMonth: (today) => getMonthRange(today, 1),
  next90Days: (today) => ({ fromDate: today, toDate: addDays(today, 89) }),
};

/** Returns the `presets` of a date range picker, in the order of `presetNames`. */
export function createRangePresets(presetNames, today) {
  return presetNames.map((name) => ({
    label: t(`reports.ranges.${name}`),
    ...RANGE_BUILDERS[name](today),
  }));
}
