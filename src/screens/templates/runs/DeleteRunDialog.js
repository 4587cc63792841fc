import { useTranslation } from 'react-i18next';

import { CallableDialog } from '../../../components';
import { BULK_CALL_TIMEOUT_MS } from '../../../constants/timeouts';
import { showSnackbar } from '../../../stores/snackbarStore';

export function DeleteRunDialog({ runId, summaryQuery, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const { draftCount, publishedCount, deletableCount } = summaryQuery.data;
  const keptCount = draftCount + publishedCount - deletableCount;

  function reportDeletion({ deletedShiftCount }) {
    showSnackbar(t('templates.runs.deleted', { count: deletedShiftCount }));
    onDeleted();
  }

  return (
    <CallableDialog
      title={t('templates.runs.deleteTitle', { count: deletableCount })}
      message={t('templates.runs.deleteMessage', { count: keptCount })}
      functionName="deleteTemplateRun"
      input={{ runId }}
      timeoutMs={BULK_CALL_TIMEOUT_MS}
      isConfirmDisabled={summaryQuery.isRefreshing}
      onSuccess={reportDeletion}
      onDismiss={onDismiss}
    />
  );
}
