import { formatReportHours } from '@rotaline/domain';
import { t } from 'i18next';

const hoursFormat = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 1 });

/** "1,900.0 h" or "7.75 h", with the digits of the CSV. */
export function formatReportDuration(hours) {
  return t('units.hours', { value: hoursFormat.format(Number(formatReportHours(hours))) });
}

/** Returns the `FigureTiles` figure of one field of a report's `totals`. */
export function createHoursFigure(totals, fieldName) {
  const isOvertime = fieldName === 'overtimeHours' && totals.overtimeHours > 0;
  return {
    label: t(`reports.figures.${fieldName}`),
    value: formatReportDuration(totals[fieldName]),
    tone: isOvertime ? 'late' : undefined,
  };
}
