import { pick } from 'es-toolkit';

import { formatEpochDay } from '../time/index.js';
import { RULES, findAllViolations } from './rules.js';
import { createSchedule, createScheduleEntry } from './schedule.js';

/**
 * @typedef {object} Violation Plain JSON.
 * @property {'overlap' | 'minRestHours' | 'maxHoursWeek' | 'maxConsecutiveDays' | 'requiredSkills'
 *   | 'approvedLeave' | 'availability'} ruleName
 * @property {'error' | 'warning'} severity An error blocks the assignment unless overridden.
 * @property {?number} actualValue Hours, days or missing skills. Null for leave and availability.
 * @property {?number} limitValue
 * @property {object} [conflictingShift] For `overlap` and `minRestHours`.
 * @property {string} [fromDate] For `maxHoursWeek` and `maxConsecutiveDays`: the dates counted.
 * @property {string} [toDate] Inclusive.
 * @property {number} [averagingWeeks] For `maxHoursWeek`.
 * @property {string[]} [missingSkills] For `requiredSkills`.
 * @property {{ from: number, to: number, isAllDay: boolean }} [leavePeriod] For `approvedLeave`.
 */

/** The fields by which a response names a shift. */
export const SHIFT_SUMMARY_FIELD_NAMES = [
  'id',
  'name',
  'departmentId',
  'startDate',
  'startTime',
  'endTime',
  'start',
  'end',
  'status',
];

function serialiseViolation({ ruleName, severity, actualValue, limitValue, details }) {
  const { conflictingEntry, firstDay, lastDay, ...otherDetails } = details;
  const violation = { ruleName, severity, actualValue, limitValue, ...otherDetails };
  if (conflictingEntry) {
    violation.conflictingShift = pick(conflictingEntry.shift, SHIFT_SUMMARY_FIELD_NAMES);
  }
  if (firstDay !== undefined) {
    violation.fromDate = formatEpochDay(firstDay);
    violation.toDate = formatEpochDay(lastDay);
  }
  return violation;
}

/**
 * Returns the violations that adding `shift` to `schedule` would cause.
 * @param {Schedule} schedule Must not hold `shift`.
 * @param {Shift} shift
 * @returns {Violation[]}
 */
export function findScheduleViolations(schedule, shift) {
  return findAllViolations(RULES, schedule, createScheduleEntry(shift)).map(serialiseViolation);
}

/**
 * Returns the violations that assigning `member` to `shift` would cause.
 * @param {object} parameters
 * @param {Shift} parameters.shift
 * @param {Member} parameters.member
 * @param {Shift[]} [parameters.assignedShifts] The member's shifts in `getScheduleRange`, from
 *   every department. Cancelled shifts and `shift` itself are ignored.
 * @param {{ from: number, to: number, isAllDay: boolean }[]} [parameters.leavePeriods] Approved.
 * @param {Availability[]} [parameters.availability]
 * @param {Constraints} parameters.constraints
 * @returns {Violation[]}
 */
export function findViolations({ shift, assignedShifts = [], ...parameters }) {
  const otherShifts = assignedShifts.filter((other) =>
    shift.id ? other.id !== shift.id : other !== shift,
  );
  const schedule = createSchedule({ ...parameters, assignedShifts: otherShifts });
  return findScheduleViolations(schedule, shift);
}

/** Returns those of `violations` that block the assignment unless they are overridden. */
export function selectErrors(violations) {
  return violations.filter(({ severity }) => severity === 'error');
}

/** Returns true when any of `violations` blocks the assignment. */
export function hasErrors(violations) {
  return selectErrors(violations).length > 0;
}
