import { sumBy } from 'es-toolkit';

import {
  getEpochDay,
  getEpochWeek,
  getPaidMinutes,
  getWeekRange,
  isDateInRange,
} from '../time/index.js';
import { createAvailabilityIndex } from './availability.js';
import { DEFAULT_CONSTRAINTS } from './constraints.js';

/**
 * @typedef {object} ScheduleEntry A shift with the numbers that the rules read, computed once.
 * @property {Shift} shift
 * @property {number} start
 * @property {number} end
 * @property {number} epochDay
 * @property {number} epochWeek
 * @property {number} paidMinutes
 */

/**
 * @typedef {object} Schedule A mutable index of everything the rules know about one member.
 * @property {Member} member
 * @property {Constraints} constraints
 * @property {{ from: number, to: number, isAllDay: boolean }[]} leavePeriods
 * @property {object} availabilityIndex
 * @property {ScheduleEntry[]} entries Sorted by `start`.
 * @property {Map<number, number>} paidMinutesByWeek By epoch week.
 */

function isCountedShift(shift) {
  return shift.status !== 'cancelled';
}

/** @returns {ScheduleEntry} */
export function createScheduleEntry(shift) {
  const epochDay = getEpochDay(shift.startDate);
  return {
    shift,
    start: shift.start,
    end: shift.end,
    epochDay,
    epochWeek: getEpochWeek(epochDay),
    paidMinutes: getPaidMinutes(shift),
  };
}

/** Returns the index of the first entry that starts at or after `instant`. */
export function findEntryIndex({ entries }, instant) {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (entries[middleIndex].start < instant) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the paid minutes of the entries that start in `epochWeek`. */
export function getWeekMinutes(schedule, epochWeek) {
  return schedule.paidMinutesByWeek.get(epochWeek) ?? 0;
}

function addWeekMinutes(schedule, epochWeek, minutes) {
  schedule.paidMinutesByWeek.set(epochWeek, getWeekMinutes(schedule, epochWeek) + minutes);
}

/** Inserts `entry` in `start` order, without checking it. */
export function insertEntry(schedule, entry) {
  const { entries } = schedule;
  let index = entries.length;
  for (; index > 0 && entries[index - 1].start > entry.start; index -= 1) {
    entries[index] = entries[index - 1];
  }
  entries[index] = entry;
  addWeekMinutes(schedule, entry.epochWeek, entry.paidMinutes);
}

/** Removes `entry`, which must be in `schedule`. */
export function removeEntry(schedule, entry) {
  const { entries } = schedule;
  for (let index = entries.indexOf(entry) + 1; index < entries.length; index += 1) {
    entries[index - 1] = entries[index];
  }
  entries.pop();
  addWeekMinutes(schedule, entry.epochWeek, -entry.paidMinutes);
}

/** Returns a copy of `schedule` whose entries can change independently. */
export function cloneSchedule(schedule) {
  const { entries, paidMinutesByWeek } = schedule;
  return { ...schedule, entries: [...entries], paidMinutesByWeek: new Map(paidMinutesByWeek) };
}

/** Adds `shift` to `schedule` without checking it. A cancelled shift is ignored. */
export function addShiftToSchedule(schedule, shift) {
  if (isCountedShift(shift)) insertEntry(schedule, createScheduleEntry(shift));
}

/**
 * Indexes one member's shifts, approved leave and availability for repeated checks.
 * @param {object} parameters As for `findViolations`, without `shift`.
 * @returns {Schedule}
 */
export function createSchedule({
  member,
  assignedShifts = [],
  leavePeriods = [],
  availability = [],
  constraints,
}) {
  const schedule = {
    member,
    constraints: { ...DEFAULT_CONSTRAINTS, ...constraints },
    leavePeriods,
    availabilityIndex: createAvailabilityIndex(availability),
    entries: [],
    paidMinutesByWeek: new Map(),
  };
  for (const shift of assignedShifts) addShiftToSchedule(schedule, shift);
  return schedule;
}

/** Returns the paid minutes of the `shifts`, cancelled ones excepted, in the week of `date`. */
export function getWeeklyMinutes(shifts, date) {
  const week = getWeekRange(date);
  const weekShifts = shifts.filter(
    (shift) => isCountedShift(shift) && isDateInRange(shift.startDate, week),
  );
  return sumBy(weekShifts, getPaidMinutes);
}

/** Returns `getWeeklyMinutes` in hours. */
export function getWeeklyHours(shifts, date) {
  return getWeeklyMinutes(shifts, date) / 60;
}
