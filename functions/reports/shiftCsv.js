import {
  createCsvFile,
  findNamesakes,
  formatReportHours,
  getDistinctNames,
  getLocalDate,
  getPaidHours,
  hasRole,
} from '@rotaline/domain';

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

/**
 * Returns `getDistinctNames` for the people who share a name in `shifts`. A worker may not read a
 * colleague's `employeeNumber`, so a worker's suffixes are positions.
 * @param {import('../core/runCallable.js').Context} context
 * @param {import('@rotaline/domain/entities.js').Shift[]} shifts
 */
export async function loadNamesakeNames({ store, caller }, shifts) {
  const peopleById = new Map();
  for (const { memberIds, memberNames } of shifts) {
    for (const id of memberIds) peopleById.set(id, { id, name: memberNames[id] });
  }
  const namesakes = findNamesakes([...peopleById.values()]);
  if (!hasRole(caller, 'supervisor')) return getDistinctNames(namesakes);
  const namesakeIds = namesakes.map(({ id }) => id);
  return getDistinctNames(await store.getDocuments('members', namesakeIds));
}

function createRow({ shift, department, site }, timeZone, namesakeNames) {
  const memberNames = shift.memberIds.map((id) => namesakeNames[id] ?? shift.memberNames[id]);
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
    memberNames.sort(nameCollator.compare).join('; '),
    shift.requiredSkills.join('; '),
    shift.notes,
  ];
}

/**
 * Returns a CSV file with one row per shift, in the local times of `timeZone`.
 * @param {import('./exportRecords.js').ExportRecord[]} records
 * @param {{ baseName: string, timeZone: string, namesakeNames?: Object<string, string> }} options
 */
export function createShiftCsv(records, { baseName, timeZone, namesakeNames = {} }) {
  return createCsvFile({
    baseName,
    header: HEADER,
    rows: records.map((record) => createRow(record, timeZone, namesakeNames)),
  });
}
