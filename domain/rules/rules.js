// Each rule takes a Schedule and a ScheduleEntry that is not in it, and returns the violations
// that inserting the entry would cause.

import { HOUR_MS, doIntervalsOverlap, getEpochWeekStartDay } from '../time/index.js';
import { matchesAvailability } from './availability.js';
import { doesLeaveAffectShift, findMissingSkills } from './eligibility.js';
import { findEntryIndex, getWeekMinutes } from './schedule.js';

// Under 24 hours on the wall clock, plus a clock change of up to 2 hours.
const MAX_SHIFT_MS = 26 * HOUR_MS;

function createError(ruleName, actualValue, limitValue, details) {
  return { ruleName, severity: 'error', actualValue, limitValue, details };
}

function checkOverlap(schedule, entry) {
  const { entries } = schedule;
  const violations = [];
  let index = findEntryIndex(schedule, entry.start - MAX_SHIFT_MS);
  for (; index < entries.length && entries[index].start < entry.end; index += 1) {
    const other = entries[index];
    if (!doIntervalsOverlap(other, entry)) continue;
    const overlapMs = Math.min(other.end, entry.end) - Math.max(other.start, entry.start);
    violations.push(createError('overlap', overlapMs / HOUR_MS, 0, { conflictingEntry: other }));
  }
  return violations;
}

// Returns the entry that ends last at or before `instant`. Entries that overlap through an
// override can end in a different order than they start.
function findPreviousEntry(schedule, instant) {
  let previousEntry = null;
  for (let index = findEntryIndex(schedule, instant) - 1; index >= 0; index -= 1) {
    const other = schedule.entries[index];
    const previousEnd = previousEntry?.end ?? -Infinity;
    if (other.start + MAX_SHIFT_MS <= previousEnd) break;
    if (other.end <= instant && other.end > previousEnd) previousEntry = other;
  }
  return previousEntry;
}

function checkRest(schedule, entry) {
  const { minRestHours } = schedule.constraints;
  const previousEntry = findPreviousEntry(schedule, entry.start);
  const nextEntry = schedule.entries[findEntryIndex(schedule, entry.end)];
  const violations = [];
  for (const other of [previousEntry, nextEntry]) {
    if (!other) continue;
    const restHours = Math.max(entry.start - other.end, other.start - entry.end) / HOUR_MS;
    if (restHours >= minRestHours) continue;
    violations.push(
      createError('minRestHours', restHours, minRestHours, { conflictingEntry: other }),
    );
  }
  return violations;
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
  if (averageHours <= maxHoursWeek) return [];
  const firstDay = getEpochWeekStartDay(firstWeek);
  const details = { firstDay, lastDay: firstDay + 7 * averagingWeeks - 1, averagingWeeks };
  return [createError('maxHoursWeek', averageHours, maxHoursWeek, details)];
}

function checkConsecutiveDays(schedule, entry) {
  const { entries, constraints } = schedule;
  const entryIndex = findEntryIndex(schedule, entry.start);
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
  if (dayCount <= maxConsecutiveDays) return [];
  return [createError('maxConsecutiveDays', dayCount, maxConsecutiveDays, { firstDay, lastDay })];
}

function checkSkills({ member }, { shift }) {
  const missingSkills = findMissingSkills(member, shift);
  if (missingSkills.length === 0) return [];
  return [createError('requiredSkills', missingSkills.length, 0, { missingSkills })];
}

function checkLeave({ leavePeriods }, entry) {
  const leavePeriod = leavePeriods.find((period) => doesLeaveAffectShift(period, entry));
  if (!leavePeriod) return [];
  // A leave period may be a whole request, whose reason is confidential.
  const { from, to, isAllDay = false } = leavePeriod;
  return [createError('approvedLeave', null, null, { leavePeriod: { from, to, isAllDay } })];
}

function checkAvailability({ availabilityIndex }, { shift }) {
  if (matchesAvailability(availabilityIndex, shift)) return [];
  return [{ ...createError('availability', null, null, {}), severity: 'warning' }];
}

/** The rules whose result depends on the schedule's other entries. */
export const WORKING_TIME_RULES = [checkOverlap, checkRest, checkWeeklyHours, checkConsecutiveDays];

export const RULES = [...WORKING_TIME_RULES, checkSkills, checkLeave, checkAvailability];
