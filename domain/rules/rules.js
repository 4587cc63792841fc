// Each rule takes a Schedule, a ScheduleEntry that is not in it and the index at which the entry
// would be inserted. It returns the violations that the insertion would cause.

import { HOUR_MS, doIntervalsOverlap, getEpochWeekStartDay } from '../time/index.js';
import { matchesAvailability } from './availability.js';
import { doesLeaveAffectShift, findMissingSkills } from './eligibility.js';
import { findEntryIndex, getWeekMinutes } from './schedule.js';

// Under 24 hours on the wall clock, plus a clock change of up to 2 hours.
const MAX_SHIFT_MS = 26 * HOUR_MS;

/** Shared, so that a passing check allocates nothing. */
export const NO_VIOLATIONS = [];

/**
 * Returns a blocking violation. The `details` of a working-time rule name its cause: either a
 * `conflictingEntry`, or the epoch days [firstDay, lastDay] whose entries add up past the limit.
 */
export function createError(ruleName, actualValue, limitValue, details) {
  return { ruleName, severity: 'error', actualValue, limitValue, details };
}

function checkOverlap({ entries }, entry, entryIndex) {
  let violations = NO_VIOLATIONS;
  let index = entryIndex;
  while (index > 0 && entries[index - 1].start + MAX_SHIFT_MS > entry.start) index -= 1;
  for (; index < entries.length && entries[index].start < entry.end; index += 1) {
    const other = entries[index];
    if (!doIntervalsOverlap(other, entry)) continue;
    const hours = (Math.min(other.end, entry.end) - Math.max(other.start, entry.start)) / HOUR_MS;
    violations = appendViolation(
      violations,
      createError('overlap', hours, 0, { conflictingEntry: other }),
    );
  }
  return violations;
}

function appendViolation(violations, violation) {
  return violations.length === 0 ? [violation] : [...violations, violation];
}

// Returns the entry that ends last at or before `entry.start`. Entries that overlap through an
// override can end in a different order than they start.
function findPreviousEntry(entries, entry, entryIndex) {
  let previousEntry = null;
  for (let index = entryIndex - 1; index >= 0; index -= 1) {
    const other = entries[index];
    const previousEnd = previousEntry ? previousEntry.end : -Infinity;
    if (other.start + MAX_SHIFT_MS <= previousEnd) break;
    if (other.end <= entry.start && other.end > previousEnd) previousEntry = other;
  }
  return previousEntry;
}

function findNextEntry(entries, entry, entryIndex) {
  for (let index = entryIndex; index < entries.length; index += 1) {
    if (entries[index].start >= entry.end) return entries[index];
  }
  return null;
}

function checkRest({ minRestHours }, entry, other) {
  if (!other) return NO_VIOLATIONS;
  const restHours = Math.max(entry.start - other.end, other.start - entry.end) / HOUR_MS;
  if (restHours >= minRestHours) return NO_VIOLATIONS;
  return [createError('minRestHours', restHours, minRestHours, { conflictingEntry: other })];
}

function checkRestBefore({ entries, constraints }, entry, entryIndex) {
  return checkRest(constraints, entry, findPreviousEntry(entries, entry, entryIndex));
}

function checkRestAfter({ entries, constraints }, entry, entryIndex) {
  return checkRest(constraints, entry, findNextEntry(entries, entry, entryIndex));
}

// Slides a window of `averagingWeeks` weeks over every position that contains `epochWeek`.
function findPeakWindow(schedule, epochWeek, averagingWeeks) {
  const peakWindow = { firstWeek: epochWeek, minutes: -Infinity };
  let minutes = 0;
  for (let week = epochWeek - averagingWeeks + 1; week < epochWeek + averagingWeeks; week += 1) {
    minutes += getWeekMinutes(schedule, week);
    if (week < epochWeek) continue;
    if (week > epochWeek) minutes -= getWeekMinutes(schedule, week - averagingWeeks);
    if (minutes <= peakWindow.minutes) continue;
    peakWindow.firstWeek = week - averagingWeeks + 1;
    peakWindow.minutes = minutes;
  }
  return peakWindow;
}

function checkWeeklyHours(schedule, entry) {
  const { maxHoursWeek, averagingWeeks } = schedule.constraints;
  const { firstWeek, minutes } = findPeakWindow(schedule, entry.epochWeek, averagingWeeks);
  const averageHours = (minutes + entry.paidMinutes) / (60 * averagingWeeks);
  if (averageHours <= maxHoursWeek) return NO_VIOLATIONS;
  const firstDay = getEpochWeekStartDay(firstWeek);
  const details = { firstDay, lastDay: firstDay + 7 * averagingWeeks - 1, averagingWeeks };
  return [createError('maxHoursWeek', averageHours, maxHoursWeek, details)];
}

function checkConsecutiveDays({ entries, constraints }, entry, entryIndex) {
  let firstDay = entry.epochDay;
  let lastDay = entry.epochDay;
  for (let index = entryIndex - 1; index >= 0; index -= 1) {
    if (entries[index].epochDay < firstDay - 1) break;
    firstDay = entries[index].epochDay;
  }
  for (let index = entryIndex; index < entries.length; index += 1) {
    if (entries[index].epochDay > lastDay + 1) break;
    lastDay = entries[index].epochDay;
  }
  const dayCount = lastDay - firstDay + 1;
  const { maxConsecutiveDays } = constraints;
  if (dayCount <= maxConsecutiveDays) return NO_VIOLATIONS;
  return [createError('maxConsecutiveDays', dayCount, maxConsecutiveDays, { firstDay, lastDay })];
}

function checkSkills({ member }, { shift }) {
  const missingSkills = findMissingSkills(member, shift);
  if (missingSkills.length === 0) return NO_VIOLATIONS;
  return [createError('requiredSkills', missingSkills.length, 0, { missingSkills })];
}

function checkLeave({ leavePeriods }, entry) {
  const leavePeriod = leavePeriods.find((period) => doesLeaveAffectShift(period, entry));
  if (!leavePeriod) return NO_VIOLATIONS;
  // A leave period may be a whole request, whose reason is confidential.
  const { from, to, isAllDay = false } = leavePeriod;
  return [createError('approvedLeave', null, null, { leavePeriod: { from, to, isAllDay } })];
}

function checkAvailability({ availabilityIndex }, { shift }) {
  if (matchesAvailability(availabilityIndex, shift)) return NO_VIOLATIONS;
  return [{ ...createError('availability', null, null, {}), severity: 'warning' }];
}

/** The rules whose result depends on the schedule's other entries. */
export const WORKING_TIME_RULES = [
  checkOverlap,
  checkRestBefore,
  checkRestAfter,
  checkWeeklyHours,
  checkConsecutiveDays,
];

/** The rules that report errors precede the one that reports a warning. */
export const RULES = [...WORKING_TIME_RULES, checkSkills, checkLeave, checkAvailability];

/** Returns the first violation of `rules` that inserting `entry` would cause, or null. */
export function findFirstViolation(rules, schedule, entry) {
  const entryIndex = findEntryIndex(schedule, entry.start);
  for (const checkRule of rules) {
    const violations = checkRule(schedule, entry, entryIndex);
    if (violations.length > 0) return violations[0];
  }
  return null;
}

/** Returns every violation of `rules` that inserting `entry` would cause. */
export function findAllViolations(rules, schedule, entry) {
  const entryIndex = findEntryIndex(schedule, entry.start);
  const violations = [];
  for (const checkRule of rules) violations.push(...checkRule(schedule, entry, entryIndex));
  return violations;
}
