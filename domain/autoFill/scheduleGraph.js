// A decision diagram of one member's legal schedules. Each node takes or skips one option, so a path
// from the root is a schedule, and the most valuable one is found in a single pass over the nodes.

import { findAllViolations, findFirstViolation } from '../rules/rules.js';
import { cloneSchedule, insertEntry } from '../rules/schedule.js';

/**
 * @typedef {object} ShiftOption An interval that the member can work.
 * @property {ScheduleEntry} entry
 * @property {number} value The gain from working it, which the caller sets before each pass.
 */

/**
 * @typedef {object} ScheduleNode
 * @property {?ShiftOption} option Null on the terminal node.
 * @property {?ScheduleNode} takeNode
 * @property {?ScheduleNode} skipNode
 * @property {number} value The value of the best path from this node.
 */

/**
 * @typedef {object} OpenEdge A branch that has no target node yet.
 * @property {ScheduleNode} sourceNode
 * @property {'takeNode' | 'skipNode'} fieldName
 * @property {Schedule} schedule The result of the first path that reached the branch.
 */

// Many different shift lengths multiply the states. Beyond this width, the paths that hold the
// fewest shifts end early.
const MAX_NODES_PER_OPTION = 64;

const TERMINAL_NODE = { option: null, takeNode: null, skipNode: null, value: 0 };

function createNode(option) {
  return { option, takeNode: TERMINAL_NODE, skipNode: TERMINAL_NODE, value: 0 };
}

// Against limits of zero, the rules report the weekly hours and consecutive days that `entry` would
// reach. Paths share a node when they agree on those, and on whether its day is already worked.
function getStateKey(rules, schedule, entry) {
  const constraints = { ...schedule.constraints, maxHoursWeek: 0, maxConsecutiveDays: 0 };
  const violations = findAllViolations(rules, { ...schedule, constraints }, entry);
  const isWorkingDay = schedule.entries.some(({ epochDay }) => epochDay === entry.epochDay);
  return `${isWorkingDay} ${violations.map(({ actualValue }) => actualValue)}`;
}

function createEdges(node, schedule) {
  const extendedSchedule = cloneSchedule(schedule);
  insertEntry(extendedSchedule, node.option.entry);
  return [
    { sourceNode: node, fieldName: 'takeNode', schedule: extendedSchedule },
    { sourceNode: node, fieldName: 'skipNode', schedule },
  ];
}

// Connects the `edges` on which `option` is legal to new nodes. Returns the edges left open, those
// with the most shifts first.
function addOption({ nodes, rules }, edges, option) {
  const nodesByStateKey = new Map();
  const openEdges = [];
  for (const edge of edges) {
    if (findFirstViolation(rules, edge.schedule, option.entry)) {
      openEdges.push(edge);
      continue;
    }
    const stateKey = getStateKey(rules, edge.schedule, option.entry);
    if (!nodesByStateKey.has(stateKey) && nodesByStateKey.size < MAX_NODES_PER_OPTION) {
      const node = createNode(option);
      nodes.push(node);
      nodesByStateKey.set(stateKey, node);
      openEdges.push(...createEdges(node, edge.schedule));
    }
    edge.sourceNode[edge.fieldName] = nodesByStateKey.get(stateKey) ?? TERMINAL_NODE;
  }
  return openEdges.sort(
    (first, second) => second.schedule.entries.length - first.schedule.entries.length,
  );
}

/**
 * Returns the graph of the ways to add `options` to `schedule` under `rules`. With `averagingWeeks`
 * above 1, paths that share a node can differ in their later limits, so a path must be checked
 * before it is assigned.
 * @param {Function[]} rules
 * @param {Schedule} schedule
 * @param {ShiftOption[]} options At least one, each legal on its own, sorted by `entry.start`.
 * @param {() => boolean} hasTimedOut When it returns true, the remaining options are omitted.
 * @returns {ScheduleNode[]} Each node precedes its parents, so the root is last.
 */
export function buildScheduleGraph(rules, schedule, options, hasTimedOut) {
  const [firstOption, ...otherOptions] = options;
  const nodes = [createNode(firstOption)];
  let edges = createEdges(nodes[0], schedule);
  for (const option of otherOptions) {
    if (hasTimedOut()) break;
    edges = addOption({ nodes, rules }, edges, option);
  }
  return nodes.reverse();
}

/** Returns the options on the path through `nodes` with the highest sum of `option.value`. */
export function findBestOptions(nodes) {
  for (const node of nodes) {
    node.value = Math.max(node.option.value + node.takeNode.value, node.skipNode.value);
  }
  const options = [];
  let node = nodes.at(-1);
  while (node !== TERMINAL_NODE) {
    const isTaken = node.value > node.skipNode.value;
    if (isTaken) options.push(node.option);
    node = isTaken ? node.takeNode : node.skipNode;
  }
  return options;
}
