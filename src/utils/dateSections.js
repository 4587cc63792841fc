import { groupBy } from 'es-toolkit';

import { formatRelativeDate } from './formatDates';

/** Returns the `sections` of a GroupedList: one per `getDate(item)`, in the order of `items`. */
export function createDateSections(items, getDate, today) {
  return Object.entries(groupBy(items, getDate)).map(([date, data]) => ({
    key: date,
    title: formatRelativeDate(date, today),
    data,
  }));
}
