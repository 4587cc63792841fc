import { formatReportHours } from '@rotaline/domain';
import { t } from 'i18next';

/** "189.0 h" or "7.75 h", with the digits of the CSV. */
export function formatReportDuration(hours) {
  return t('units.hours', { value: formatReportHours(hours) });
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
