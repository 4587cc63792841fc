import { doIntervalsOverlap } from '../time/index.js';
import { compareShiftsByStart } from './shift.js';

/**
 * Returns the shifts of each of `memberIds`, without cancelled ones.
 * @returns {Map<string, import('../entities.js').Shift[]>}
 */
export function groupShiftsByMember(shifts, memberIds) {
  const shiftsByMemberId = new Map(memberIds.map((memberId) => [memberId, []]));
  for (const shift of shifts) {
    if (shift.status === 'cancelled') continue;
    for (const memberId of shift.memberIds) shiftsByMemberId.get(memberId)?.push(shift);
  }
  return shiftsByMemberId;
}

/** Returns the ids of those of one member's shifts that overlap another of them. */
export function findOverlappingShiftIds(memberShifts) {
  const shiftIds = new Set();
  let lastEndingShift = null;
  for (const shift of [...memberShifts].sort(compareShiftsByStart)) {
    if (lastEndingShift && doIntervalsOverlap(lastEndingShift, shift)) {
      shiftIds.add(lastEndingShift.id).add(shift.id);
    }
    if (!lastEndingShift || shift.end > lastEndingShift.end) lastEndingShift = shift;
  }
  return shiftIds;
}

/**
 * Returns `shifts` with only the `overlappingMemberIds` that another of `shifts` causes, so that a
 * mark reveals no shift that the reader cannot see.
 */
export function restrictOverlapMarks(shifts) {
  const isMarked = (shift) => shift.overlappingMemberIds.length > 0;
  const markedShifts = shifts.filter(isMarked);
  const shiftsByMemberId = groupShiftsByMember(
    markedShifts,
    markedShifts.flatMap((shift) => shift.overlappingMemberIds),
  );
  return shifts.map((shift) => {
    if (!isMarked(shift)) return shift;
    const overlappingMemberIds = shift.overlappingMemberIds.filter((memberId) =>
      findOverlappingShiftIds(shiftsByMemberId.get(memberId)).has(shift.id),
    );
    return { ...shift, overlappingMemberIds };
  });
}
