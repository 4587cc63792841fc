import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { BULK_CALL_TIMEOUT_MS } from '../../../constants/timeouts';
import { useCallable } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

export function DeleteRunDialog({ runId, summaryQuery, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const { draftCount, publishedCount, deletableCount } = summaryQuery.data;
  const deleteMutation = useCallable('deleteTemplateRun', {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    onSuccess: ({ deletedShiftCount }) => {
      showSnackbar(t('templates.runs.deleted', { count: deletedShiftCount }));
      onDeleted();
    },
  });
  return (
    <ConfirmDialog
      title={t('templates.runs.deleteTitle', { count: deletableCount })}
      message={t('templates.runs.deleteMessage', {
        count: draftCount + publishedCount - deletableCount,
      })}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deleteMutation.isPending}
      isConfirmDisabled={summaryQuery.isRefreshing}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate({ runId })}
      onDismiss={onDismiss}
    />
  );
}
