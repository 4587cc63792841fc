import { getRequestKind, isLeaveRequest } from '@rotaline/domain';
import { t } from 'i18next';

import { formatDate, formatDateRange, formatHours, joinDetails } from '../../utils';

const KIND_APPEARANCES = {
  holiday: { icon: 'beach', tone: 'early' },
  absence: { icon: 'account-off-outline', tone: 'warning' },
  cover: { icon: 'account-switch', tone: 'late' },
  swap: { icon: 'swap-horizontal', tone: 'late' },
  overtime: { icon: 'clock-plus-outline', tone: 'late' },
  offer: { icon: 'hand-back-right', tone: 'info' },
};

/** Returns the `icon`, `tone` and `label` of the request's type. */
export function describeRequestKind(request) {
  const kind = getRequestKind(request);
  return { ...KIND_APPEARANCES[kind], label: t(`requests.kinds.${kind}`) };
}

/** "16 – 18 March", "Tue 9 March, 10:00–14:00" or "9 March 22:00 – 10 March 06:00" */
function formatLeavePeriod(period) {
  if (period.isAllDay) return formatDateRange(period.fromDate, period.toDate);
  return t(
    period.fromDate === period.toDate ? 'requests.timesOnOneDay' : 'requests.timesOverDays',
    period,
  );
}

/** "5 – 9 April · 4 shifts", "Fri 12 March · Late" or "Mon 8 March · 1.5 h" */
export function formatRequestSummary(request) {
  const { fromDate, shiftCount, shiftName, hours } = request;
  if (!isLeaveRequest(request))
    return joinDetails(formatDate(fromDate), shiftName ?? formatHours(hours));
  return joinDetails(
    formatLeavePeriod(request),
    shiftCount > 0 && t('units.shifts', { count: shiftCount }),
  );
}
