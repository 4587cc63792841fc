import { t } from 'i18next';

import { formatLongDate, joinDetails } from '../../utils';

/** Returns the screen-reader label of a RosterDay in the week strip or the month calendar. */
export function describeDay({ date, staffing, closures, hasOverlap }) {
  const { filledCount, requiredCount } = staffing;
  return joinDetails(
    formatLongDate(date),
    closures[0]?.name,
    requiredCount > 0 && t('common.staffingCount', { assignedCount: filledCount, requiredCount }),
    hasOverlap && t('shifts.overlap'),
  );
}
