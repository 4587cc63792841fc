import { sumBy } from 'es-toolkit';

export function getVacancyCount(shift) {
  return Math.max(0, shift.requiredCount - shift.memberIds.length);
}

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
    (closure) =>
      closure.fromDate <= date &&
      date <= closure.toDate &&
      closure.departmentIds.includes(departmentId),
  );
}
