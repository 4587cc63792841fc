import { createCsvFile, formatReportHours, getLocalDate, getPaidHours } from '@rotaline/domain';

const HEADER = [
  'Start date',
  'Start time',
  'End date',
  'End time',
  'Shift',
  'Site',
  'Department',
  'Unpaid break minutes',
  'Paid hours',
  'People needed',
  'People assigned',
  'People',
  'Required skills',
  'Notes',
];

const nameCollator = new Intl.Collator('en-GB');

function createRow({ shift, department, site }, timeZone) {
  return [
    shift.startDate,
    shift.startTime,
    getLocalDate(shift.end, timeZone),
    shift.endTime,
    shift.name,
    site.name,
    department.name,
    shift.breakMinutes,
    formatReportHours(getPaidHours(shift)),
    shift.requiredCount,
    shift.memberIds.length,
    Object.values(shift.memberNames).sort(nameCollator.compare).join('; '),
    shift.requiredSkills.join('; '),
    shift.notes,
  ];
}

/**
 * Returns a CSV file with one row per shift, in the local times of `timeZone`.
 * @param {import('./exportRecords.js').ExportRecord[]} records
 * @param {{ baseName: string, timeZone: string }} options
 */
export function createShiftCsv(records, { baseName, timeZone }) {
  return createCsvFile({
    baseName,
    header: HEADER,
    rows: records.map((record) => createRow(record, timeZone)),
  });
}
