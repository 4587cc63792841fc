// Local search with dynamic weights. A vacant position takes a candidate and ejects the position
// that blocks it, so the vacancy moves between shifts until it reaches one that someone can take.
// Each attempt raises its shift's weight, and a position of much higher weight cannot be ejected,
// which moves vacancies from shifts that are hard to fill to easy ones.

import {
  findBlockingPosition,
  findPositionViolation,
  repeatUntilStalled,
  samplePosition,
  setCandidate,
  tryExchange,
} from './moves.js';
import { sampleElement } from './random.js';

// The ejected position may exceed the inserted position's weight by this much.
const WEIGHT_TOLERANCE = 10;
const SWAP_PROBABILITY = 0.3;
const SWAP_DAY_COUNT = 14;
const ITERATIONS_PER_VACANCY = 100;

// Returns the position that is vacant afterwards: `position` itself, an ejected one, or null.
function moveVacancy(search, position) {
  const { demand } = position;
  demand.weight += 1;
  const candidate = sampleElement(search, demand.candidates);
  const blockingPosition = findBlockingPosition(search, position, candidate);
  if (!blockingPosition) {
    setCandidate(position, candidate);
    return null;
  }
  if (blockingPosition.demand === demand) return position;
  if (blockingPosition.demand.weight > demand.weight + WEIGHT_TOLERANCE) return position;

  setCandidate(blockingPosition, null);
  const isStillBlocked = findPositionViolation(search, position, candidate) !== null;
  setCandidate(isStillBlocked ? blockingPosition : position, candidate);
  return isStillBlocked ? position : blockingPosition;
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

/** Fills vacancies of `search`, never adding one, until it stalls or `hasTimedOut()`. */
export function moveVacancies(search, { stallLimitPerPosition, hasTimedOut }) {
  for (const demand of search.demands) demand.weight = 0;
  const vacantPositions = search.positions.filter((position) => !position.candidate);
  let vacancyIndex = 0;

  function tryImprovement(iteration) {
    if (vacantPositions.length === 0) return false;
    if (iteration % ITERATIONS_PER_VACANCY === 0) vacancyIndex += 1;
    if (vacancyIndex >= vacantPositions.length) vacancyIndex = 0;
    if (search.getRandom() < SWAP_PROBABILITY) {
      swapNearbyPositions(search, vacantPositions[vacancyIndex]);
      return false;
    }
    const vacantPosition = moveVacancy(search, vacantPositions[vacancyIndex]);
    if (vacantPosition) vacantPositions[vacancyIndex] = vacantPosition;
    else vacantPositions.splice(vacancyIndex, 1);
    return vacantPosition === null;
  }

  repeatUntilStalled({
    tryImprovement,
    stallLimit: stallLimitPerPosition * search.positions.length,
    shouldStop: () => vacantPositions.length === 0 || hasTimedOut(),
  });
}
