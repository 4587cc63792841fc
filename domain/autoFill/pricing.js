// Augmented Lagrangian relaxation. In turn, each member plans the most valuable legal schedule at
// the current prices, even if that overstaffs a shift. A shift's price rises while it is short and
// falls while it is overstaffed, which steers the plans towards one roster.

import { clamp, groupBy, sortBy, sumBy } from 'es-toolkit';

import { buildScheduleGraph, findBestOptions } from './scheduleGraph.js';

/**
 * @typedef {object} Plan
 * @property {Candidate} candidate
 * @property {object[]} options The candidate's demands, grouped by times.
 * @property {ScheduleNode[]} graph
 * @property {Demand[]} demands Those that the candidate currently plans to work.
 */

// Large graphs get fewer sweeps, so that a round still ends within about half a second.
const MAX_SWEEP_COUNT = 500;
const MAX_NODE_VISIT_COUNT = 30_000_000;

// The penalty for each member too few or too many. It rises over the sweeps: a low one lets the
// prices converge, and a high one makes the plans agree.
const INITIAL_PENALTY = 0.04;
const FINAL_PENALTY = 0.32;

// Both are multiples of the penalty.
const PRICE_STEP = 0.1;
const NOISE_RANGE = 0.4;

// The working-time rules cannot tell apart shifts with equal times, so those share an option.
function createOptions(demands) {
  const demandsByTimes = groupBy(
    sortBy(demands, [({ entry }) => entry.start]),
    ({ entry }) => `${entry.start} ${entry.end} ${entry.paidMinutes}`,
  );
  return Object.values(demandsByTimes).map((optionDemands) => ({
    entry: optionDemands[0].entry,
    demands: optionDemands,
    bestDemand: null,
    value: 0,
  }));
}

/** Returns an empty Plan for `candidate`, who must hold no position and can work each of `demands`. */
export function createPlan(search, candidate, demands) {
  const options = createOptions(demands);
  const graph = buildScheduleGraph(search.workingTimeRules, candidate.schedule, options);
  return { candidate, options, graph, demands: [] };
}

/** Returns the most shifts that the plan's member could work if every position were free. */
export function getPlanCapacity({ options, graph }) {
  for (const option of options) option.value = 1;
  return findBestOptions(graph).length;
}

function getDemandValue(search, { price, positions, plannedCount }, penalty) {
  const value = price + (positions.length - plannedCount - 0.5) * penalty;
  return clamp(value, 0, 1) + (search.getRandom() - 0.5) * NOISE_RANGE * penalty;
}

function updateOptionValue(search, option, penalty) {
  option.value = -Infinity;
  for (const demand of option.demands) {
    const value = getDemandValue(search, demand, penalty);
    if (value <= option.value) continue;
    option.value = value;
    option.bestDemand = demand;
  }
}

function updatePlan(search, plan, penalty) {
  for (const demand of plan.demands) demand.plannedCount -= 1;
  for (const option of plan.options) updateOptionValue(search, option, penalty);
  plan.demands = findBestOptions(plan.graph).map((option) => option.bestDemand);
  for (const demand of plan.demands) demand.plannedCount += 1;
}

function updatePrice(demand, penalty) {
  const shortageCount = demand.positions.length - demand.plannedCount;
  const price = demand.price + shortageCount * PRICE_STEP * penalty;
  demand.price = clamp(price, penalty / 2, 1 - penalty / 2);
}

/** Updates `plans` and prices in turn, until the final penalty is reached or `hasTimedOut()`. */
export function optimisePlans(search, plans, hasTimedOut) {
  const nodeCount = sumBy(plans, ({ graph }) => graph.length);
  const sweepCount = Math.min(MAX_SWEEP_COUNT, MAX_NODE_VISIT_COUNT / nodeCount);
  for (let sweepIndex = 0; sweepIndex < sweepCount && !hasTimedOut(); sweepIndex += 1) {
    const progress = sweepIndex / sweepCount;
    const penalty = INITIAL_PENALTY * (FINAL_PENALTY / INITIAL_PENALTY) ** progress;
    for (const plan of plans) updatePlan(search, plan, penalty);
    for (const demand of search.demands) updatePrice(demand, penalty);
  }
}
