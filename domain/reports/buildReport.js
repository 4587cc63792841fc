import { orderBy, round, sumBy } from 'es-toolkit';

import { isUnderstaffed } from '../shifts/index.js';
import { countDays } from '../time/index.js';
import { createSelectionPredicate } from './selection.js';
import { indexTimeEntries, sumTimeEntries } from './timeEntries.js';

const TOTAL_FIELD_NAMES = [
  'contractHours',
  'rosteredHours',
  'rosteredOvertimeHours',
  'claimedHours',
  'overtimeHours',
  'holidayHours',
  'absenceHours',
];

function buildRows(input, isSelected) {
  const { members, departmentIds, fromDate, toDate } = input;
  const listTimeEntries = indexTimeEntries(input);
  const dayCount = countDays(fromDate, toDate);
  const rows = [];
  for (const member of members) {
    const entries = listTimeEntries(member.id).filter((entry) =>
      isSelected(entry.departmentId, entry.date),
    );
    const isInDepartments = member.departmentIds.some((id) => departmentIds.includes(id));
    const isCurrentMember = isInDepartments && member.status !== 'removed';
    if (entries.length === 0 && !isCurrentMember) continue;
    rows.push({
      memberId: member.id,
      name: member.name,
      employeeNumber: member.employeeNumber,
      jobTitle: member.jobTitle,
      contractHoursWeek: member.contractHoursWeek,
      contractHours: isInDepartments ? (member.contractHoursWeek * dayCount) / 7 : 0,
      ...sumTimeEntries(entries),
    });
  }
  return orderBy(rows, ['rosteredHours', 'name', 'memberId'], ['desc', 'asc', 'asc']);
}

/**
 * Computes the hours report of `departmentIds` over [fromDate, toDate]. Hours are not rounded.
 * A row's `contractHours` is its share of the utilisation divisor: 0 for a borrowed member.
 * @param {object} input
 * @param {import('../entities.js').Shift[]} input.shifts The selected departments' shifts, and their
 *   members' shifts in every department, from the Monday of the week of `fromDate`.
 * @param {import('../entities.js').Member[]} input.members Removed and borrowed members included.
 * @param {import('../requests/entities.js').Request[]} input.requests
 * @param {import('../entities.js').Constraints} input.constraints
 * @param {string[]} input.departmentIds
 * @param {string} input.fromDate
 * @param {string} input.toDate
 * @param {string} input.timeZone
 */
export function buildReport(input) {
  const isSelected = createSelectionPredicate(input);
  const rows = buildRows(input, isSelected);
  const totals = Object.fromEntries(
    TOTAL_FIELD_NAMES.map((name) => [name, sumBy(rows, (row) => row[name])]),
  );
  const selectedShifts = input.shifts.filter((shift) =>
    isSelected(shift.departmentId, shift.startDate),
  );
  const publishedShifts = selectedShifts.filter((shift) => shift.status === 'published');

  return {
    rows,
    totals,
    utilisationPercent:
      totals.contractHours > 0
        ? round((totals.rosteredHours * 100) / totals.contractHours, 1)
        : null,
    shiftCount: publishedShifts.length,
    understaffedShiftCount: publishedShifts.filter(isUnderstaffed).length,
    overrideCount: sumBy(publishedShifts, (shift) => shift.overrideCount ?? 0),
    draftCount: selectedShifts.filter((shift) => shift.status === 'draft').length,
  };
}
