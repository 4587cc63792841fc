// Hill climbing on the cost in cost.js. A move of equal cost is kept, which crosses plateaus.

import { getAssignmentCost, getPositionCost } from './cost.js';
import {
  findBlockingPosition,
  repeatUntilStalled,
  samplePosition,
  setCandidate,
  tryExchange,
} from './moves.js';
import { sampleElement } from './random.js';

const STALL_LIMIT_PER_POSITION = 100;
const MIN_STALL_LIMIT = 20_000;

// Above the floating-point error of a sum of costs, below any real difference.
const COST_EPSILON = 1e-4;

// Each move returns its cost reduction.
function applyTransfer(search, position, candidate) {
  const reduction =
    getPositionCost(search, position) - getAssignmentCost(search, position, candidate);
  if (reduction < -COST_EPSILON) return 0;
  setCandidate(position, candidate);
  return reduction;
}

function applyExchange(search, exchange) {
  const { position, candidate, ejectedPosition } = exchange;
  const getCost = () =>
    getPositionCost(search, position) + getPositionCost(search, ejectedPosition);
  const previousCandidate = position.candidate;
  const previousCost = getCost();
  if (!tryExchange(search, exchange)) return 0;
  const reduction = previousCost - getCost();
  if (reduction >= -COST_EPSILON) return reduction;
  setCandidate(position, previousCandidate);
  setCandidate(ejectedPosition, candidate);
  return 0;
}

// A candidate with nothing blocking also gives up a position half of the time: exchanging 12 hours
// for 8 can reduce overtime where taking or giving up one shift cannot.
function chooseEjectedPosition(search, position, candidate) {
  const blockingPosition = findBlockingPosition(search, position, candidate);
  if (blockingPosition || search.getRandom() < 0.5) return blockingPosition;
  const { epochDay } = position;
  return samplePosition(search, candidate, { firstDay: epochDay - 7, lastDay: epochDay + 7 });
}

function applyRandomMove(search, position) {
  const candidate = sampleElement(search, position.demand.candidates);
  if (candidate === position.candidate) return 0;
  const ejectedPosition = chooseEjectedPosition(search, position, candidate);
  if (!ejectedPosition) return applyTransfer(search, position, candidate);
  const recipient =
    search.getRandom() < 0.5
      ? position.candidate
      : sampleElement(search, ejectedPosition.demand.candidates);
  return applyExchange(search, { position, candidate, ejectedPosition, recipient });
}

/** Lowers the cost of `search`, never adding a vacancy, until it stalls or `hasTimedOut()`. */
export function reduceCost(search, hasTimedOut) {
  const { positions } = search;
  if (positions.length === 0) return;
  repeatUntilStalled({
    tryImprovement: (iteration) =>
      applyRandomMove(search, positions[iteration % positions.length]) > COST_EPSILON,
    stallLimit: Math.max(STALL_LIMIT_PER_POSITION * positions.length, MIN_STALL_LIMIT),
    shouldStop: hasTimedOut,
  });
}
