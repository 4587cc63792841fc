import { DomainError } from '../errors.js';
import { isShiftWorker } from '../rules/eligibility.js';
import { getWeekMinutes } from '../rules/schedule.js';
import { isUnderstaffed, summariseStaffing } from '../shifts/index.js';
import { explainVacancies } from './explainVacancies.js';
import { fillGreedily } from './fillGreedily.js';
import { reduceCost } from './reduceCost.js';
import { reduceVacancies } from './reduceVacancies.js';
import { AUTO_FILL_MAX_VACANCY_COUNT } from './schemas.js';
import { createSearch } from './search.js';

/**
 * @typedef {object} ProposedAssignment
 * @property {string} shiftId
 * @property {string} memberId
 * @property {number} weekMinutes The member's paid minutes in that week, the proposal included.
 * @property {boolean} isOutsideAvailability
 */

/**
 * @typedef {object} UnfilledShift
 * @property {string} shiftId
 * @property {number} vacancyCount
 * @property {{ name: string, memberCount: number }[]} reasons A `name` is a `ruleName`, `overtime`
 *   or `excluded`. Empty when the department has nobody else.
 */

// The share of timeoutMs at which each search stops. The remainder builds the result.
const VACANCY_DEADLINE_RATIO = 0.82;
const COST_DEADLINE_RATIO = 0.97;

/** Throws `tooManyVacancies` when `shifts` have more vacancies than one run may fill. */
export function assertVacanciesWithinLimit(shifts) {
  const { vacancyCount } = summariseStaffing(shifts);
  const limit = AUTO_FILL_MAX_VACANCY_COUNT;
  if (vacancyCount > limit) {
    throw new DomainError(
      'tooManyVacancies',
      `vacancyCount must be at most ${limit}, received ${vacancyCount}`,
      { limit },
    );
  }
}

function listAssignments({ positions }) {
  return positions
    .filter((position) => position.candidate)
    .map(({ shift, epochWeek, demand, candidate }) => ({
      shiftId: shift.id,
      memberId: candidate.schedule.member.id,
      weekMinutes: getWeekMinutes(candidate.schedule, epochWeek),
      isOutsideAvailability: demand.unavailableCandidates.has(candidate),
    }));
}

/**
 * Proposes members of each shift's department for its vacancies, breaking no rule and changing no
 * existing assignment. It fills as many as it can, then prefers stated availability, the least
 * overtime, and hours in proportion to contracts. One `seed` gives one result unless the timeout
 * ends the search.
 * @param {object} parameters
 * @param {Shift[]} parameters.shifts
 * @param {{ member, assignedShifts, leavePeriods, availability }[]} parameters.memberSchedules As
 *   for `findViolations`.
 * @param {Constraints} parameters.constraints
 * @param {{ now: () => number }} parameters.clock In milliseconds; measures the timeout only.
 * @param {boolean} [parameters.allowOvertime]
 * @param {Map<string, string[]>} [parameters.excludedMemberIdsByShiftId]
 * @param {number} [parameters.timeoutMs]
 * @param {number} [parameters.seed]
 * @returns {{ assignments: ProposedAssignment[], unfilledShifts: UnfilledShift[] }}
 */
export function autoFillShifts({
  shifts,
  memberSchedules,
  constraints,
  clock,
  allowOvertime = true,
  excludedMemberIdsByShiftId = new Map(),
  timeoutMs = 5_000,
  seed = 1,
}) {
  const startedAt = clock.now();
  const getElapsedRatio = () => (clock.now() - startedAt) / timeoutMs;
  const search = createSearch({
    shifts: shifts.filter(isUnderstaffed),
    memberSchedules: memberSchedules.filter(isShiftWorker),
    constraints,
    allowOvertime,
    excludedMemberIdsByShiftId,
    seed,
  });

  fillGreedily(search);
  reduceVacancies(search, () => getElapsedRatio() >= VACANCY_DEADLINE_RATIO);
  reduceCost(search, () => getElapsedRatio() >= COST_DEADLINE_RATIO);
  // The last moves may have freed a candidate. After this pass every vacancy has a reason.
  fillGreedily(search);
  return { assignments: listAssignments(search), unfilledShifts: explainVacancies(search) };
}
