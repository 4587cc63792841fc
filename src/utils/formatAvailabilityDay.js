import { t } from 'i18next';

import { formatTimeRange } from './formatDates';
import { formatList } from './formatNames';

/** Formats one element of `toAvailabilityDays`, such as "Only 06:00–14:00". */
export function formatAvailabilityDay({ mode, periods }) {
  const times = formatList(periods.map(formatTimeRange));
  return t(`staff.availability.summaries.${mode}`, { times });
}
