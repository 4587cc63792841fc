import { DAY_MS, MINUTE_MS } from '@rotaline/domain';
import { t } from 'i18next';

const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });
const decimalFormat = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** "2,000" or "7.75" */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** "189.0" */
export function formatDecimal(value) {
  return decimalFormat.format(value);
}

/** "8 h" or "1.5 h", with a no-break space. */
export function formatHours(hours) {
  return t('units.hours', { value: formatNumber(hours) });
}

/** "28 min", "3 h", "3 h 5 min" or "2 days". Minutes are rounded up. */
export function formatCountdown(durationMs) {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 24) return t('units.days', { count: Math.round(durationMs / DAY_MS) });
  if (hours === 0) return t('units.minutes', { value: minutes });
  return minutes === 0 ? formatHours(hours) : t('units.hoursAndMinutes', { hours, minutes });
}
