import { sumBy } from 'es-toolkit';

import { isDateInRange } from '../time/index.js';

/** Returns how many members `shift` lacks to reach its `requiredCount`. */
export function getVacancyCount(shift) {
  return Math.max(0, shift.requiredCount - shift.memberIds.length);
}

/** Returns true when `shift` has a vacancy and is not cancelled. */
export function isUnderstaffed(shift) {
  return shift.status !== 'cancelled' && getVacancyCount(shift) > 0;
}

/** Totals the positions of `shifts`. A surplus on one shift does not fill a vacancy on another. */
export function summariseStaffing(shifts) {
  const requiredCount = sumBy(shifts, (shift) => shift.requiredCount);
  const vacancyCount = sumBy(shifts, getVacancyCount);
  return { requiredCount, vacancyCount, filledCount: requiredCount - vacancyCount };
}

/** Returns the closure that covers the department on `date`, or undefined. */
export function findClosure(closures, departmentId, date) {
  return closures.find(
    (closure) => isDateInRange(date, closure) && closure.departmentIds.includes(departmentId),
  );
}
