import { isDateInRange } from '../time/index.js';

/** Returns a predicate that tells whether a department and a date belong to a report. */
export function createSelectionPredicate({ departmentIds, fromDate, toDate }) {
  const selectedIds = new Set(departmentIds);
  return (departmentId, date) =>
    selectedIds.has(departmentId) && isDateInRange(date, { fromDate, toDate });
}
