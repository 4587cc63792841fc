// The steps from which the searches are built. Removing an entry never breaks a rule, so a schedule
// stays legal as long as every insertion is checked.

import { findFirstViolation } from '../rules/rules.js';
import { insertEntry, removeEntry } from '../rules/schedule.js';

const TIMEOUT_CHECK_INTERVAL = 1_024;

/** Gives `position` to `candidate` without checking it. Null makes it vacant. */
export function setCandidate(position, candidate) {
  if (position.candidate) {
    removeEntry(position.candidate.schedule, position);
    position.candidate.rangeMinutes -= position.paidMinutes;
    position.demand.vacancyCount += 1;
  }
  position.candidate = candidate;
  if (candidate) {
    insertEntry(candidate.schedule, position);
    candidate.rangeMinutes += position.paidMinutes;
    position.demand.vacancyCount -= 1;
  }
}

/** Returns the first violation that giving `position` to one of its candidates causes, or null. */
export function findPositionViolation(search, position, candidate) {
  return findFirstViolation(search.workingTimeRules, candidate.schedule, position);
}

/** Returns a random position of `candidate` that starts in [firstDay, lastDay], or null. */
export function samplePosition(search, candidate, { firstDay, lastDay }) {
  let sampledPosition = null;
  let matchCount = 0;
  for (const entry of candidate.schedule.entries) {
    if (entry.epochDay > lastDay) break;
    if (entry.epochDay < firstDay || !entry.demand) continue;
    matchCount += 1;
    if (search.getRandom() < 1 / matchCount) sampledPosition = entry;
  }
  return sampledPosition;
}

/**
 * Returns a position of `candidate` that contributes to a violation with `position`, or null when
 * there is no violation. One exists, because existing assignments alone never block a candidate.
 */
export function findBlockingPosition(search, position, candidate) {
  const violation = findPositionViolation(search, position, candidate);
  if (!violation) return null;
  return violation.details.conflictingEntry ?? samplePosition(search, candidate, violation.details);
}

/**
 * Gives `position` to `candidate`, whose `ejectedPosition` goes to `recipient`, or becomes vacant
 * when that is null. Returns false and changes nothing when a rule would break.
 */
export function tryExchange(search, { position, candidate, ejectedPosition, recipient }) {
  if (ejectedPosition.demand === position.demand || recipient === candidate) return false;
  if (recipient && !ejectedPosition.demand.candidates.includes(recipient)) return false;
  const previousCandidate = position.candidate;
  setCandidate(position, null);
  setCandidate(ejectedPosition, null);
  const isLegal =
    !findPositionViolation(search, position, candidate) &&
    !(recipient && findPositionViolation(search, ejectedPosition, recipient));
  setCandidate(position, isLegal ? candidate : previousCandidate);
  setCandidate(ejectedPosition, isLegal ? recipient : candidate);
  return isLegal;
}

/**
 * Repeats `tryImprovement` until it has returned false `stallLimit` times in a row, or until
 * `shouldStop`, which is polled at intervals, returns true.
 */
export function repeatUntilStalled({ tryImprovement, stallLimit, shouldStop }) {
  let stallCount = 0;
  for (let iteration = 0; stallCount < stallLimit; iteration += 1) {
    if (iteration % TIMEOUT_CHECK_INTERVAL === 0 && shouldStop()) return;
    stallCount = tryImprovement(iteration) ? 0 : stallCount + 1;
  }
}
