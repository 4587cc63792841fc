// Augmented Lagrangian relaxation. In turn, each member plans the most valuable legal schedule at
// the current prices, even if that overstaffs a shift. A shift's price rises while it is short and
// falls while it is overstaffed, which steers the plans towards one roster.

import { clamp, groupBy, sortBy, sumBy } from 'es-toolkit';

import { buildScheduleGraph, findBestOptions } from './scheduleGraph.js';

/**
 * @typedef {object} Plan
 * @property {Candidate} candidate
 * @property {(ShiftOption & { demands: Demand[], bestDemand: ?Demand })[]} options
 * @property {ScheduleNode[]} graph
 * @property {Demand[]} demands Those that the candidate currently plans to work.
 */

export const INITIAL_PRICE = 0.5;

// A sweep updates every plan and price once. Large graphs get fewer sweeps, which bounds the work.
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
export function createPlan(search, { candidate, demands, hasTimedOut }) {
  const options = createOptions(demands);
  const graph = buildScheduleGraph(
    search.workingTimeRules,
    candidate.schedule,
    options,
    hasTimedOut,
  );
  return { candidate, options, graph, demands: [] };
}

// The value of one more member is the price plus the fall in penalty × shortageCount² ÷ 2. The noise
// breaks ties between identical members.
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
  // These bounds keep the last needed member more valuable than the first surplus one.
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

/**
 * Returns an upper bound on the filled positions: every position of the low-priced shifts, plus as
 * many high-priced shifts as each member can work. Overwrites the values of the plans' options.
 */
export function computeMaxFilledCount(search, plans) {
  const isHighPriced = ({ price }) => price >= INITIAL_PRICE;
  for (const option of plans.flatMap(({ options }) => options)) {
    option.value = option.demands.some(isHighPriced) ? 1 : 0;
  }
  return (
    sumBy(search.demands, (demand) => (isHighPriced(demand) ? 0 : demand.positions.length)) +
    sumBy(plans, ({ graph }) => findBestOptions(graph).length)
  );
}
