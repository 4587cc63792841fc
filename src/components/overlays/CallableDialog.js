import { useTranslation } from 'react-i18next';

import { useCallable } from '../../hooks/useCallable';
import { ConfirmDialog } from './ConfirmDialog';

/** A destructive `ConfirmDialog` that calls `functionName` with `input`. `onSuccess` receives the result. */
export function CallableDialog({ functionName, input, timeoutMs, onSuccess, ...dialogProps }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCallable(functionName, { timeoutMs, onSuccess });

  return (
    <ConfirmDialog
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(input)}
      {...dialogProps}
    />
  );
}
