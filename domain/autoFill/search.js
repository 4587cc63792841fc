import { sortBy, sumBy } from 'es-toolkit';

import { RULES, WORKING_TIME_RULES, findFirstViolation } from '../rules/rules.js';
import { createSchedule, createScheduleEntry, getWeekMinutes } from '../rules/schedule.js';
import { getVacancyCount } from '../shifts/index.js';
import { checkOvertime } from './overtime.js';
import { INITIAL_PRICE } from './pricing.js';
import { createRandomGenerator } from './random.js';

/**
 * @typedef {object} Candidate A member whom the search may assign.
 * @property {Schedule} schedule Holds existing assignments and the positions assigned so far.
 * @property {number} rangeMinutes Paid minutes in the weeks that have a vacancy.
 */

/**
 * @typedef {object} Demand An understaffed shift.
 * @property {ScheduleEntry} entry
 * @property {Candidate[]} departmentCandidates
 * @property {string[]} excludedMemberIds
 * @property {Candidate[]} candidates Those who break no rule, given existing assignments only.
 * @property {Set<Candidate>} unavailableCandidates Those who get the availability warning.
 * @property {Position[]} positions
 * @property {number} vacancyCount
 * @property {number} weight The number of attempts to fill it: a measure of its difficulty.
 * @property {number} price The value of one more member on it, in [0, 1]. See pricing.js.
 * @property {number} plannedCount The number of plans that contain it.
 */

/**
 * @typedef {ScheduleEntry & { demand: Demand, candidate: ?Candidate }} Position One vacancy. It is
 *   its own schedule entry, so an entry with no `demand` is an existing assignment.
 */

function createCandidate(memberSchedule, constraints, epochWeeks) {
  const schedule = createSchedule({ ...memberSchedule, constraints });
  return { schedule, rangeMinutes: sumBy(epochWeeks, (week) => getWeekMinutes(schedule, week)) };
}

function groupCandidatesByDepartment(candidates, shifts) {
  const candidatesByDepartmentId = new Map(shifts.map((shift) => [shift.departmentId, []]));
  for (const candidate of candidates) {
    for (const departmentId of candidate.schedule.member.departmentIds) {
      candidatesByDepartmentId.get(departmentId)?.push(candidate);
    }
  }
  return candidatesByDepartmentId;
}

function createPosition(demand) {
  const position = createScheduleEntry(demand.entry.shift);
  position.demand = demand;
  position.candidate = null;
  return position;
}

function createDemand({ entry, departmentCandidates, excludedMemberIds = [], rules }) {
  const demand = {
    entry,
    departmentCandidates,
    excludedMemberIds,
    candidates: [],
    unavailableCandidates: new Set(),
    positions: [],
    vacancyCount: getVacancyCount(entry.shift),
    weight: 0,
    price: INITIAL_PRICE,
    plannedCount: 0,
  };
  for (const candidate of departmentCandidates) {
    if (excludedMemberIds.includes(candidate.schedule.member.id)) continue;
    const violation = findFirstViolation(rules, candidate.schedule, entry);
    if (violation?.severity === 'error') continue;
    demand.candidates.push(candidate);
    if (violation) demand.unavailableCandidates.add(candidate);
  }
  const positionCount = Math.min(demand.vacancyCount, demand.candidates.length);
  while (demand.positions.length < positionCount) demand.positions.push(createPosition(demand));
  return demand;
}

/** Returns the mutable state of one `autoFillShifts` call, with every position vacant. */
export function createSearch({
  shifts,
  memberSchedules,
  constraints,
  allowOvertime,
  excludedMemberIdsByShiftId,
  seed,
}) {
  // The searches visit positions in this order, which keeps one department in the CPU cache.
  const entries = sortBy(shifts, ['departmentId', 'start', 'id']).map(createScheduleEntry);
  const epochWeeks = [...new Set(entries.map((entry) => entry.epochWeek))];
  const candidatesByDepartmentId = groupCandidatesByDepartment(
    memberSchedules.map((schedule) => createCandidate(schedule, constraints, epochWeeks)),
    shifts,
  );
  const optionalRules = allowOvertime ? [] : [checkOvertime];
  const rules = [...optionalRules, ...RULES];
  const demands = entries.map((entry) =>
    createDemand({
      entry,
      departmentCandidates: candidatesByDepartmentId.get(entry.shift.departmentId),
      excludedMemberIds: excludedMemberIdsByShiftId.get(entry.shift.id),
      rules,
    }),
  );
  return {
    demands,
    positions: demands.flatMap((demand) => demand.positions),
    weekCount: epochWeeks.length,
    rules,
    workingTimeRules: [...WORKING_TIME_RULES, ...optionalRules],
    getRandom: createRandomGenerator(seed),
  };
}
