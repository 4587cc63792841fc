import { t } from 'i18next';

import { formatLongDate, joinDetails } from '../../utils';

/** Returns the screen-reader label of a RosterDay in the week strip or the month calendar. */
export function describeDay({ date, staffing, closures, ownShift, hasOwnLeave, hasOverlap }) {
  const { filledCount, requiredCount } = staffing;
  return joinDetails(
    formatLongDate(date),
    closures[0]?.name,
    ownShift && t('roster.ownShift', { name: ownShift.name }),
    hasOwnLeave && t('roster.leave.own'),
    requiredCount > 0 && t('common.staffingCount', { assignedCount: filledCount, requiredCount }),
    hasOverlap && t('shifts.overlap'),
  );
}
