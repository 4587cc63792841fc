// moveVacancies changes one shift at a time, which is fast at any size but stalls where the last
// positions need several of a member's days to change together. With the time that remains, whole
// schedules are planned again by price, and each result is repaired by moveVacancies.

import { findPositionViolation, setCandidate } from './moves.js';
import { moveVacancies } from './moveVacancies.js';
import { computeMaxFilledCount, createPlan, optimisePlans } from './pricing.js';

const INITIAL_STALL_LIMIT_PER_POSITION = 500;
const REPAIR_STALL_LIMIT_PER_POSITION = 50;

// On the tightest rosters, about one round in eight finds the optimum.
const STALLED_ROUND_LIMIT = 40;

function getSolution({ positions }) {
  const candidates = positions.map((position) => position.candidate);
  return { candidates, filledCount: candidates.filter(Boolean).length };
}

function restoreSolution({ positions }, { candidates }) {
  positions.forEach((position, index) => setCandidate(position, candidates[index]));
}

function clearPositions({ positions }) {
  for (const position of positions) setCandidate(position, null);
}

function createPlans(search, hasTimedOut) {
  const demandsByCandidate = new Map();
  for (const demand of search.demands) {
    for (const candidate of demand.candidates) {
      if (!demandsByCandidate.has(candidate)) demandsByCandidate.set(candidate, []);
      demandsByCandidate.get(candidate).push(demand);
    }
  }
  const plans = [];
  for (const [candidate, demands] of demandsByCandidate) {
    if (hasTimedOut()) break;
    plans.push(createPlan(search, { candidate, demands, hasTimedOut }));
  }
  return plans;
}

function assignPlans(search, plans) {
  clearPositions(search);
  for (const { candidate, demands } of plans) {
    for (const demand of demands) {
      const position = demand.positions.find((other) => !other.candidate);
      if (position && !findPositionViolation(search, position, candidate)) {
        setCandidate(position, candidate);
      }
    }
  }
}

/** Leaves `search` with the fewest vacancies found before it stalls or `hasTimedOut()`. */
export function reduceVacancies(search, hasTimedOut) {
  moveVacancies(search, { stallLimitPerPosition: INITIAL_STALL_LIMIT_PER_POSITION, hasTimedOut });
  let bestSolution = getSolution(search);
  const isFinished = () => bestSolution.filledCount === search.positions.length || hasTimedOut();
  if (isFinished()) return;

  clearPositions(search);
  const plans = createPlans(search, hasTimedOut);
  let stalledRoundCount = 0;
  while (stalledRoundCount < STALLED_ROUND_LIMIT && !isFinished()) {
    if (bestSolution.filledCount >= computeMaxFilledCount(search, plans)) break;
    optimisePlans(search, plans, hasTimedOut);
    assignPlans(search, plans);
    moveVacancies(search, { stallLimitPerPosition: REPAIR_STALL_LIMIT_PER_POSITION, hasTimedOut });
    const solution = getSolution(search);
    const isImprovement = solution.filledCount > bestSolution.filledCount;
    if (isImprovement) bestSolution = solution;
    stalledRoundCount = isImprovement ? 0 : stalledRoundCount + 1;
  }
  restoreSolution(search, bestSolution);
}
