import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BULK_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { showErrorSnackbar, showSnackbar } from '../../stores/snackbarStore';
import { useCallable } from '../useCallable';
import { useLiveDocument } from '../useLiveDocument';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useToday } from '../useToday';

/** Returns the member's latest run while it has shifts from today onwards, otherwise null. */
export function useUndoableRun() {
  const { member } = useSession();
  const today = useToday();
  const { data: run } = useLiveDocument({ collectionName: 'autoFillRuns', id: member.id });
  return run && run.toDate >= today ? run : null;
}

/** Returns the `undoAutoFill` mutation. It reports in a snackbar, also after its screen has closed. */
export function useUndoAutoFill() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useCallable('undoAutoFill', {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    onSuccess: ({ revertedShiftCount }) => {
      showSnackbar(t('autoFill.undo.done', { count: revertedShiftCount }));
      queryClient.invalidateQueries({ queryKey: ['proposeAutoFill'] });
    },
    onError: showErrorSnackbar,
  });
}

/** Returns the `applyAutoFill` mutation, and `applyAssignments`, which offers Undo. */
export function useApplyAutoFill({ onApplied }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const runIdRef = useRef(null);
  const undoMutation = useUndoAutoFill();

  function reportResult({ appliedCount, skippedCount }, { runId }) {
    const filledText = t('autoFill.applied', { count: appliedCount });
    const undoAction = { label: t('common.undo'), onPress: () => undoMutation.mutate({ runId }) };
    showSnackbar(
      skippedCount > 0 ? t('autoFill.skipped', { count: skippedCount, filledText }) : filledText,
      appliedCount > 0 ? undoAction : undefined,
    );
  }

  const applyMutation = useCallable('applyAutoFill', {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    onSuccess: reportResult,
  });

  function applyAssignments({ assignments, allowOvertime }) {
    runIdRef.current ??= createId();
    applyMutation.mutate(
      { runId: runIdRef.current, assignments, allowOvertime },
      { onSuccess: onApplied },
    );
  }

  return { applyAssignments, applyMutation };
}
