import { getAssignmentCost } from './cost.js';
import { findPositionViolation, setCandidate } from './moves.js';

function fillDemand(search, demand) {
  const vacantPositions = demand.positions.filter((position) => !position.candidate);
  if (vacantPositions.length === 0) return;
  const [position] = vacantPositions;
  const cheapestOptions = demand.candidates
    .filter((candidate) => !findPositionViolation(search, position, candidate))
    .map((candidate) => ({ candidate, cost: getAssignmentCost(search, position, candidate) }))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, vacantPositions.length);
  cheapestOptions.forEach(({ candidate }, index) =>
    setCandidate(vacantPositions[index], candidate),
  );
}

/** Gives each vacant position, in order, to its cheapest legal candidate. */
export function fillGreedily(search) {
  for (const demand of search.demands) fillDemand(search, demand);
}
