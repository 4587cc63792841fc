import { INVITE_EXPIRY_DAYS } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, LiveText, Meter } from '../../../components';
import { useBulkInvite } from '../../../hooks/staff/useBulkInvite';
import { showSnackbar } from '../../../stores/snackbarStore';

export function BulkInviteDialog({ memberIds, onDismiss }) {
  const { t } = useTranslation();
  const { mutate, isPending, error, processedCount } = useBulkInvite();
  const count = memberIds.length;

  function reportSuccess(sentCount) {
    showSnackbar(t('staff.bulkInvite.sent', { count: sentCount }));
    onDismiss();
  }

  return (
    <ConfirmDialog
      title={t('staff.bulkInvite.title', { count })}
      message={t('staff.bulkInvite.message', { count, dayCount: INVITE_EXPIRY_DAYS })}
      confirmLabel={error ? t('common.retry') : t('staff.bulkInvite.confirm')}
      cancelLabel={error ? t('common.close') : undefined}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(memberIds, { onSuccess: reportSuccess })}
      onDismiss={onDismiss}
    >
      {isPending && (
        <>
          <Meter ratio={processedCount / count} />
          <LiveText isMuted>
            {t('staff.bulkInvite.progress', { processedCount, totalCount: count })}
          </LiveText>
        </>
      )}
    </ConfirmDialog>
  );
}
