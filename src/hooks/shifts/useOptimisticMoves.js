import { addShiftMember, removeShiftMember } from '@rotaline/domain';
import { useMemo, useState } from 'react';

// The call's response and the listener's snapshot arrive in either order, so a confirmed move stays
// applied until the stored shift has reached the `updatedAt` that the move gave it.
function applyMove(shift, { move, updatedAtByShiftId }) {
  const isStored = updatedAtByShiftId && shift.updatedAt >= (updatedAtByShiftId[shift.id] ?? 0);
  if (isStored) return shift;
  if (shift.id === move.toShift?.id) return addShiftMember(shift, move.member);
  if (shift.id === move.fromShift?.id) return removeShiftMember(shift, move.member.id);
  return shift;
}

/** Returns `storedShifts` with the moves that they do not show yet. Other shifts keep their identity. */
export function useOptimisticMoves(storedShifts) {
  const [entries, setEntries] = useState([]);
  const shifts = useMemo(
    () => storedShifts?.map((shift) => entries.reduce(applyMove, shift)),
    [storedShifts, entries],
  );

  function addMove(move) {
    setEntries((current) => [...current.filter((entry) => !entry.updatedAtByShiftId), { move }]);
  }

  function confirmMove(move, updatedAtByShiftId) {
    setEntries((current) =>
      current.map((entry) => (entry.move === move ? { move, updatedAtByShiftId } : entry)),
    );
  }

  function removeMove(move) {
    setEntries((current) => current.filter((entry) => entry.move !== move));
  }

  return { shifts, addMove, confirmMove, removeMove };
}
