// Local search with dynamic weights. A vacant position takes a candidate and ejects whatever blocks
// it, so the vacancy moves between shifts until it reaches one that someone can take. Each attempt
// raises its shift's weight, and only positions of lower weight can be ejected, which moves
// vacancies from shifts that are hard to fill to easy ones.

import {
  findBlockingPosition,
  repeatUntilStalled,
  samplePosition,
  setCandidate,
  tryExchange,
} from './moves.js';
import { sampleElement } from './random.js';

// Ejected positions may exceed the inserted position's weight by this much.
const WEIGHT_TOLERANCE = 10;
const SWAP_PERCENT = 30;
const SWAP_DAY_COUNT = 14;
const ITERATIONS_PER_VACANCY = 100;
const MAX_STALL_LIMIT = 7_000_000;

// Ejecting two positions adds a vacancy. That escapes a local optimum but slows the descent, so it
// starts only once single ejections have stalled.
const SINGLE_EJECTION_STAGE = { maxEjectionCount: 1, stallLimitPerPosition: 500 };
const DOUBLE_EJECTION_STAGE = { maxEjectionCount: 2, stallLimitPerPosition: 15_000 };

// Returns the positions that were ejected in favour of `position`, or null when nothing changed.
function tryInsertion(search, position, maxEjectionCount) {
  const { demand } = position;
  const candidate = sampleElement(search, demand.candidates);
  const ejectedPositions = [];
  let remainingWeight = demand.weight + WEIGHT_TOLERANCE;
  let blockingPosition = findBlockingPosition(search, position, candidate);
  while (blockingPosition && ejectedPositions.length < maxEjectionCount) {
    remainingWeight -= blockingPosition.demand.weight;
    if (remainingWeight < 0 || blockingPosition.demand === demand) break;
    setCandidate(blockingPosition, null);
    ejectedPositions.push(blockingPosition);
    blockingPosition = findBlockingPosition(search, position, candidate);
  }
  if (blockingPosition) {
    for (const ejectedPosition of ejectedPositions) setCandidate(ejectedPosition, candidate);
    return null;
  }
  setCandidate(position, candidate);
  return ejectedPositions;
}

function moveVacancy(search, vacantPositions, index, maxEjectionCount) {
  const position = vacantPositions[index];
  position.demand.weight += 1;
  const ejectedPositions = tryInsertion(search, position, maxEjectionCount);
  if (!ejectedPositions) return;
  if (ejectedPositions.length === 1) vacantPositions[index] = ejectedPositions[0];
  else vacantPositions.splice(index, 1, ...ejectedPositions);
}

// Varies the schedule of one of the vacancy's candidates without changing the vacancy count.
function swapNearbyPositions(search, { demand, epochDay }) {
  const recipient = sampleElement(search, demand.candidates);
  const position = samplePosition(search, recipient, {
    firstDay: epochDay - SWAP_DAY_COUNT,
    lastDay: epochDay + SWAP_DAY_COUNT,
  });
  if (!position) return;
  const candidate = sampleElement(search, position.demand.candidates);
  if (candidate === recipient) return;
  const ejectedPosition = findBlockingPosition(search, position, candidate);
  if (ejectedPosition) tryExchange(search, { position, candidate, ejectedPosition, recipient });
  else setCandidate(position, candidate);
}

function runStage(search, { maxEjectionCount, stallLimitPerPosition, hasTimedOut, onImprovement }) {
  const vacantPositions = search.positions.filter((position) => !position.candidate);
  let lowestVacancyCount = vacantPositions.length;
  let index = 0;

  function tryImprovement(iteration) {
    if (vacantPositions.length === 0) return false;
    if (iteration % ITERATIONS_PER_VACANCY === 0) index += 1;
    if (index >= vacantPositions.length) index = 0;
    if (search.getRandomIndex(100) < SWAP_PERCENT) {
      swapNearbyPositions(search, vacantPositions[index]);
    } else {
      moveVacancy(search, vacantPositions, index, maxEjectionCount);
    }
    if (vacantPositions.length >= lowestVacancyCount) return false;
    lowestVacancyCount = vacantPositions.length;
    onImprovement?.();
    return true;
  }

  repeatUntilStalled({
    tryImprovement,
    stallLimit: Math.min(stallLimitPerPosition * search.positions.length, MAX_STALL_LIMIT),
    shouldStop: () => lowestVacancyCount === 0 || hasTimedOut(),
  });
}

/** Leaves `search` with the fewest vacancies found before it stalls or `hasTimedOut()`. */
export function reduceVacancies(search, hasTimedOut) {
  const { positions } = search;
  runStage(search, { ...SINGLE_EJECTION_STAGE, hasTimedOut });

  let bestCandidates;
  function saveBestCandidates() {
    bestCandidates = positions.map((position) => position.candidate);
  }
  saveBestCandidates();
  runStage(search, { ...DOUBLE_EJECTION_STAGE, hasTimedOut, onImprovement: saveBestCandidates });
  positions.forEach((position, index) => setCandidate(position, bestCandidates[index]));
}
