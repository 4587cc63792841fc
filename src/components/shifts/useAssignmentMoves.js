import { t } from 'i18next';

import { useOptimisticMoves } from '../../hooks/shifts/useOptimisticMoves';
import { useCallFunction } from '../../hooks/useCallFunction';
import { showErrorSnackbar, showSnackbar } from '../../stores/snackbarStore';
import { describeViolation } from './describeViolation';
import { useOverridePrompt } from './useOverridePrompt';

function describeMove({ member, fromShift, toShift }, warnings = []) {
  const summary = t(toShift ? 'shifts.moves.assigned' : 'shifts.moves.unassigned', {
    memberName: member.name,
    shift: toShift ?? fromShift,
  });
  return [summary, ...warnings.map((warning) => describeViolation(warning).detail)].join(' ');
}

/**
 * Assigns, moves and unassigns people, with the override prompt, a snackbar and Undo.
 * `moveMember({ member, fromShift, toShift })` needs at least one of the shifts. The returned
 * `shifts` show each move at once, and lose it again if it is cancelled or refused.
 */
export function useAssignmentMoves(storedShifts) {
  const callFunction = useCallFunction();
  const { runWithOverride, overrideSheet } = useOverridePrompt();
  const { shifts, addMove, confirmMove, removeMove } = useOptimisticMoves(storedShifts);

  function sendMove({ member, fromShift, toShift }, override) {
    return toShift
      ? callFunction('assign', {
          memberId: member.id,
          shiftId: toShift.id,
          fromShiftId: fromShift?.id,
          override,
        })
      : callFunction('unassign', { memberId: member.id, shiftId: fromShift.id });
  }

  /** Resolves to the server's result, or to undefined when the user cancels. */
  async function commitMove(move) {
    addMove(move);
    try {
      const { isCancelled, result } = await runWithOverride((override) => sendMove(move, override));
      if (isCancelled) removeMove(move);
      else confirmMove(move, result.updatedAtByShiftId);
      return result;
    } catch (error) {
      removeMove(move);
      throw error;
    }
  }

  async function undoMove({ member, fromShift, toShift }) {
    const reverseMove = { member, fromShift: toShift, toShift: fromShift };
    try {
      if (!(await commitMove(reverseMove))) return;
      if (toShift?.isOpen)
        await callFunction('setShiftOpen', { shiftId: toShift.id, isOpen: true });
      showSnackbar(describeMove(reverseMove));
    } catch (error) {
      showErrorSnackbar(error);
    }
  }

  async function moveMember(move) {
    try {
      const result = await commitMove(move);
      if (!result) return;
      showSnackbar(describeMove(move, result.warnings), {
        label: t('common.undo'),
        onPress: () => undoMove(move),
      });
    } catch (error) {
      showErrorSnackbar(error);
    }
  }

  return { shifts, moveMember, overrideSheet };
}
