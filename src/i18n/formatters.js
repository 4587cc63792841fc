import {
  formatCountdown,
  formatDate,
  formatDateRange,
  formatDateWithYear,
  formatDayMonth,
  formatDecimal,
  formatHours,
  formatList,
  formatNumber,
  getFirstName,
} from '../utils';

/** The formats that catalogue texts can apply to a parameter, as in `{{startDate, date}}`. */
export const formatters = {
  date: formatDate,
  dateWithYear: formatDateWithYear,
  dayMonth: formatDayMonth,
  dateRange: (fromDate, { toDate }) => formatDateRange(fromDate, toDate),
  number: formatNumber,
  decimal: formatDecimal,
  hours: formatHours,
  countdown: formatCountdown,
  firstName: getFirstName,
  list: (names, { maxCount }) => formatList(names, maxCount),
};
