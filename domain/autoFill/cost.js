// Each weight exceeds the largest change that one move can make to the terms below it, so the order
// is strict: vacancies, then availability, then overtime, then fairness.

import { getAddedOvertimeMinutes } from '../rules/overtime.js';
import { getWeekMinutes } from '../rules/schedule.js';

const VACANCY_COST = 1e10;
const UNAVAILABILITY_COST = 1e9;
const OVERTIME_MINUTE_COST = 1e5;

// Keeps the cost of a zero-hours contract finite, and higher than that of any other.
const MIN_CONTRACT_HOURS = 1;

function getSquaredHoursIncrease(minutes, addedMinutes) {
  return (addedMinutes * (2 * minutes + addedMinutes)) / (60 * 60);
}

/**
 * Returns the cost of `candidate` holding `position`, relative to not holding it. The fairness term
 * is hours² ÷ contract hours, whose sum is lowest when hours are proportional to contracts. It
 * counts per week and over the whole range, so that an extra shift rotates between members.
 */
export function getAssignmentCost(search, position, candidate) {
  const { schedule } = candidate;
  const { paidMinutes } = position;
  const heldMinutes = position.candidate === candidate ? paidMinutes : 0;
  const weekMinutes = getWeekMinutes(schedule, position.epochWeek) - heldMinutes;
  const squaredHours =
    getSquaredHoursIncrease(weekMinutes, paidMinutes) +
    getSquaredHoursIncrease(candidate.rangeMinutes - heldMinutes, paidMinutes) / search.weekCount;
  return (
    (position.demand.unavailableCandidates.has(candidate) ? UNAVAILABILITY_COST : 0) +
    getAddedOvertimeMinutes(weekMinutes, paidMinutes, schedule.constraints) * OVERTIME_MINUTE_COST +
    squaredHours / Math.max(schedule.member.contractHoursWeek, MIN_CONTRACT_HOURS)
  );
}

/** Returns the current cost of `position`. Three shifts at 2/3 cost less than one at 0/3. */
export function getPositionCost(search, position) {
  if (position.candidate) return getAssignmentCost(search, position, position.candidate);
  return VACANCY_COST + position.demand.vacancyCount / position.shift.requiredCount;
}
