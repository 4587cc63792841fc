import { sortBy } from 'es-toolkit';

import { normaliseSearchText } from '../text.js';
import { createCsvFile } from './csv.js';

const HOUR_COLUMN_TITLES = {
  contractHoursWeek: 'Contract hours per week',
  rosteredHours: 'Rostered hours',
  rosteredOvertimeHours: 'Rostered overtime hours',
  claimedHours: 'Claimed overtime hours',
  overtimeHours: 'Total overtime hours',
  holidayHours: 'Holiday hours',
  absenceHours: 'Absence hours',
};

/** Formats hours for the screen and the CSV alike, with one or two decimals: "5.0", "7.75". */
export function formatReportHours(hours) {
  return hours.toFixed(2).replace(/0$/, '');
}

/**
 * Returns the rows of `buildReport` as a CSV file, in name order.
 * @param {{ rows: object[], baseName: string }} report
 */
export function createReportCsv({ rows, baseName }) {
  const hourFieldNames = Object.keys(HOUR_COLUMN_TITLES);
  return createCsvFile({
    baseName,
    header: ['Employee number', 'Name', ...Object.values(HOUR_COLUMN_TITLES)],
    rows: sortBy(rows, [(row) => normaliseSearchText(row.name)]).map((row) => [
      row.employeeNumber,
      row.name,
      ...hourFieldNames.map((fieldName) => formatReportHours(row[fieldName])),
    ]),
  });
}
