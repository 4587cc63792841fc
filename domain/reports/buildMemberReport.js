import { groupBy, partition, pick, sortBy } from 'es-toolkit';

import { getWeekStartDate } from '../time/index.js';
import { createSelectionPredicate } from './selection.js';
import { indexTimeEntries, sumTimeEntries } from './timeEntries.js';

const SHIFT_FIELD_NAMES = ['id', 'name', 'startTime', 'endTime', 'breakMinutes'];

function toLineItem(entry) {
  return {
    date: entry.date,
    departmentId: entry.departmentId,
    shift: entry.shift && pick(entry.shift, SHIFT_FIELD_NAMES),
    ...sumTimeEntries([entry]),
  };
}

/**
 * Lists the weeks, shifts and claims behind one member's row of `buildReport`. A week's
 * `unselectedHours` are rostered outside the departments or the range, and count toward its overtime.
 * @param {object} input The input of `buildReport`, with one `member` in place of `members`.
 */
export function buildMemberReport({ member, ...input }) {
  const isSelected = createSelectionPredicate(input);
  const isEntrySelected = (entry) => isSelected(entry.departmentId, entry.date);
  const listTimeEntries = indexTimeEntries({ ...input, members: [member] });
  const entries = sortBy(listTimeEntries(member.id), ['date']);

  const weeks = Object.entries(groupBy(entries, (entry) => getWeekStartDate(entry.date)))
    .filter(([, weekEntries]) => weekEntries.some(isEntrySelected))
    .map(([weekStartDate, weekEntries]) => {
      const [selectedEntries, unselectedEntries] = partition(weekEntries, isEntrySelected);
      return {
        weekStartDate,
        totals: sumTimeEntries(selectedEntries),
        unselectedHours: sumTimeEntries(unselectedEntries).rosteredHours,
        lineItems: selectedEntries.map(toLineItem),
      };
    });
  return { totals: sumTimeEntries(entries.filter(isEntrySelected)), weeks };
}
