import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components';
import { useCallable } from '../../hooks';

/** Calls `functionName` with `input` once the user confirms. `onDeleted` receives its result. */
export function DeleteDialog({ functionName, input, timeoutMs, onDeleted, ...dialogProps }) {
  const { t } = useTranslation();
  const deleteMutation = useCallable(functionName, { timeoutMs, onSuccess: onDeleted });
  return (
    <ConfirmDialog
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(input)}
      {...dialogProps}
    />
  );
}
