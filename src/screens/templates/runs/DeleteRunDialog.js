import { useTranslation } from 'react-i18next';

import { CallableDialog } from '../../../components';
import { BULK_CALL_TIMEOUT_MS } from '../../../constants/timeouts';
import { showSnackbar } from '../../../stores/snackbarStore';
import { getDeletionTextContext } from '../labels';

export function DeleteRunDialog({ runId, summaryQuery, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const { deletableCount, keptCount } = summaryQuery.data;
  const context = getDeletionTextContext(summaryQuery.data);

  function reportDeletion({ deletedShiftCount }) {
    showSnackbar(t('templates.runs.deleted', { count: deletedShiftCount, context }));
    onDeleted();
  }

  return (
    <CallableDialog
      title={t('templates.runs.deleteTitle', { count: deletableCount, context })}
      message={t('templates.runs.deleteMessage', { count: keptCount })}
      confirmLabel={t('templates.runs.deleteConfirm', { context })}
      functionName="deleteTemplateRun"
      input={{ runId }}
      timeoutMs={BULK_CALL_TIMEOUT_MS}
      isConfirmDisabled={summaryQuery.isRefreshing}
      onSuccess={reportDeletion}
      onDismiss={onDismiss}
    />
  );
}
