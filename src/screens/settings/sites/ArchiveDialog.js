import { useTranslation } from 'react-i18next';

import { BULK_CALL_TIMEOUT_MS } from '../../../constants/timeouts';
import { useCallable } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';
import { CancelShiftsDialog } from '../../closures/CancelShiftsDialog';

export function ArchiveDialog({ target, onDismiss }) {
  const { t } = useTranslation();
  const { kind, name, input, departmentIds, callableNames } = target;
  const { mutate, isPending, error } = useCallable(callableNames.archive, {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    onSuccess: () => {
      onDismiss();
      showSnackbar(t('sites.archived', { name }));
    },
  });

  return (
    <CancelShiftsDialog
      title={t('sites.archiveTitle', { name })}
      message={t(`sites.${kind}.archiveMessage`)}
      previewName="previewArchive"
      previewInput={{ departmentIds }}
      confirmLabel={t('sites.archive')}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(input)}
      onDismiss={onDismiss}
    />
  );
}
