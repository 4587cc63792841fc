import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useIsOffline } from '../../hooks';
import { useUndoAutoFill, useUndoableRun } from '../../hooks/autoFill/useAutoFillRun';
import { requestConfirmation } from '../../stores/confirmationStore';

/** Offers to undo the member's latest run. Renders nothing when there is none. */
export function LastRunNotice() {
  const { t } = useTranslation();
  const run = useUndoableRun();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useUndoAutoFill();
  if (!run) return null;

  const { runId, assignmentCount: count, fromDate, toDate } = run;

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('autoFill.undo.title'),
      message: t('autoFill.undo.message', { count, fromDate, toDate }),
      confirmLabel: t('autoFill.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ runId });
  }

  return (
    <Notice
      icon="history"
      title={t('autoFill.undo.lastRunTitle')}
      message={
        isPending
          ? t('autoFill.undo.pending')
          : t('autoFill.undo.lastRun', { count, fromDate, toDate })
      }
      actionLabel={isPending || isOffline ? undefined : t('common.undo')}
      onAction={confirmUndo}
    />
  );
}
