import { groupBy, keyBy, partition, sumBy } from 'es-toolkit';

import { getAddedOvertimeMinutes } from '../rules/overtime.js';
import { createScheduleEntry } from '../rules/schedule.js';
import { compareShiftsByStart } from '../shifts/index.js';

/**
 * @typedef {object} Suggestion
 * @property {string} id
 * @property {Shift} shift
 * @property {string} memberId
 * @property {boolean} isDropped
 * @property {boolean} isOutsideAvailability
 * @property {number} weeklyHours The member's hours in that week, without dropped suggestions.
 * @property {number} overtimeHours What this suggestion adds after the member's earlier ones.
 */

function sumPaidMinutes(assignments) {
  return sumBy(assignments, ({ entry }) => entry.paidMinutes);
}

// `assignments` are one member's in one week, in time order.
function createWeekSuggestions(assignments, constraints) {
  const existingMinutes = assignments[0].weekMinutes - sumPaidMinutes(assignments);
  const keptMinutes = sumPaidMinutes(assignments.filter(({ isDropped }) => !isDropped));
  let weekMinutes = existingMinutes;
  return assignments.map(({ id, entry, memberId, isDropped, isOutsideAvailability }) => {
    const addedMinutes = isDropped ? 0 : entry.paidMinutes;
    const overtimeMinutes = getAddedOvertimeMinutes(weekMinutes, addedMinutes, constraints);
    weekMinutes += addedMinutes;
    return {
      id,
      shift: entry.shift,
      memberId,
      isDropped,
      isOutsideAvailability,
      weeklyHours: (existingMinutes + keptMinutes) / 60,
      overtimeHours: overtimeMinutes / 60,
    };
  });
}

function createSuggestions({ assignments, entriesByShiftId, droppedIds, constraints }) {
  const sortedAssignments = assignments
    .map(({ shiftId, memberId, weekMinutes, isOutsideAvailability }) => {
      const id = `${shiftId}/${memberId}`;
      const entry = entriesByShiftId[shiftId];
      const isDropped = droppedIds.has(id);
      return { id, entry, memberId, weekMinutes, isOutsideAvailability, isDropped };
    })
    .sort((first, second) => first.entry.start - second.entry.start);
  const assignmentsByMemberWeek = groupBy(
    sortedAssignments,
    ({ memberId, entry }) => `${memberId}/${entry.epochWeek}`,
  );
  return Object.values(assignmentsByMemberWeek).flatMap((weekAssignments) =>
    createWeekSuggestions(weekAssignments, constraints),
  );
}

function compareByShiftStart(first, second) {
  return compareShiftsByStart(first.shift, second.shift);
}

/**
 * Computes the result of applying `proposal` without the suggestions in `droppedIds`.
 * @param {object} parameters
 * @param {object} parameters.proposal The result of `autoFillShifts`, with its `shifts`.
 * @param {Set<string>} parameters.droppedIds Suggestion ids.
 * @param {Constraints} parameters.constraints
 * @returns {{ filledShifts: { shift: Shift, suggestions: Suggestion[] }[], unfilledShifts: object[],
 *   assignments: { shiftId: string, memberId: string }[], droppedCount: number,
 *   vacancyCount: number, overtimeHours: number }} Both shift lists are in time order.
 */
export function buildAutoFillPreview({ proposal, droppedIds, constraints }) {
  const { assignments, shifts, unfilledShifts } = proposal;
  const entriesByShiftId = keyBy(shifts.map(createScheduleEntry), ({ shift }) => shift.id);
  const suggestions = createSuggestions({ assignments, entriesByShiftId, droppedIds, constraints });
  const [droppedSuggestions, keptSuggestions] = partition(
    suggestions,
    ({ isDropped }) => isDropped,
  );
  const droppedCount = droppedSuggestions.length;
  return {
    filledShifts: Object.values(groupBy(suggestions, ({ shift }) => shift.id))
      .map((group) => ({ shift: group[0].shift, suggestions: group }))
      .sort(compareByShiftStart),
    unfilledShifts: unfilledShifts
      .map((unfilled) => ({ ...unfilled, shift: entriesByShiftId[unfilled.shiftId].shift }))
      .sort(compareByShiftStart),
    assignments: keptSuggestions.map(({ shift, memberId }) => ({ shiftId: shift.id, memberId })),
    droppedCount,
    vacancyCount: droppedCount + sumBy(unfilledShifts, ({ vacancyCount }) => vacancyCount),
    overtimeHours: sumBy(keptSuggestions, ({ overtimeHours }) => overtimeHours),
  };
}
