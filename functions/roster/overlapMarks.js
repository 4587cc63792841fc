import {
  addDays,
  findOverlappingShiftIds,
  getShiftDateRange,
  groupShiftsByMember,
  isDateInRange,
} from '@rotaline/domain';
import { difference, uniq, uniqBy, xor } from 'es-toolkit';

import { listMemberShifts } from './shiftQueries.js';

function getWorkingMemberIds(shift) {
  return shift && shift.status !== 'cancelled' ? shift.memberIds : [];
}

/** Returns the members who may gain or lose an overlap through the change. */
function listAffectedMemberIds({ before, after }) {
  const currentMemberIds = getWorkingMemberIds(after);
  const markedMemberIds = before?.overlappingMemberIds ?? [];
  if (before?.start !== after?.start || before?.end !== after?.end) {
    return [...currentMemberIds, ...markedMemberIds];
  }
  return [
    ...difference(currentMemberIds, getWorkingMemberIds(before)),
    ...difference(markedMemberIds, currentMemberIds),
  ];
}

/**
 * Returns the new `overlappingMemberIds` by shift id, for every shift on which `changes` alter it.
 * @param {import('../core/runCallable.js').Context} context
 * @param {import('./writeShiftChanges.js').ShiftChange[]} changes
 * @param {object[]} [nearbyShifts] See `writeShiftChanges`.
 * @returns {Promise<Map<string, string[]>>}
 */
export async function findOverlapUpdates(context, changes, nearbyShifts) {
  const memberIds = uniq(changes.flatMap(listAffectedMemberIds));
  if (memberIds.length === 0) return new Map();

  // A shift lasts under 24 h, so it can overlap only shifts that start within a day of it. Checking
  // those neighbours takes their own neighbours, hence two days.
  const { fromDate, toDate } = getShiftDateRange(
    changes.flatMap(({ before, after }) => [before, after]).filter(Boolean),
  );
  const storedShifts =
    nearbyShifts ??
    (await listMemberShifts(context, {
      memberIds,
      fromDate: addDays(fromDate, -2),
      toDate: addDays(toDate, 2),
    }));
  const changedShiftIds = new Set(changes.map(({ before, after }) => (before ?? after).id));
  const shifts = [
    ...uniqBy(storedShifts, (shift) => shift.id).filter((shift) => !changedShiftIds.has(shift.id)),
    ...changes.map(({ after }) => after).filter(Boolean),
  ];

  const memberIdSet = new Set(memberIds);
  const marksByShiftId = new Map(
    shifts.map((shift) => [
      shift.id,
      shift.overlappingMemberIds.filter((memberId) => !memberIdSet.has(memberId)),
    ]),
  );
  for (const [memberId, memberShifts] of groupShiftsByMember(shifts, memberIds)) {
    for (const shiftId of findOverlappingShiftIds(memberShifts)) {
      marksByShiftId.get(shiftId).push(memberId);
    }
  }

  const checkedRange = { fromDate: addDays(fromDate, -1), toDate: addDays(toDate, 1) };
  return new Map(
    shifts
      .filter((shift) => isDateInRange(shift.startDate, checkedRange))
      .filter((shift) => xor(shift.overlappingMemberIds, marksByShiftId.get(shift.id)).length > 0)
      .map((shift) => [shift.id, marksByShiftId.get(shift.id)]),
  );
}
