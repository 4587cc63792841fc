import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCallable } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';
import { showErrorSnackbar } from '../showErrorSnackbar';

export function AnnounceButton({ shiftId, recipientCount }) {
  const { t } = useTranslation();
  const announcement = useCallable('announceOpenShift', {
    onSuccess: ({ notifiedCount }) =>
      showSnackbar(t('findCover.announced', { count: notifiedCount })),
    onError: showErrorSnackbar,
  });
  return (
    <Button
      requiresNetwork
      variant="outlined"
      icon="bullhorn-outline"
      label={t('findCover.announce', { count: recipientCount })}
      isBusy={announcement.isPending}
      onPress={() => announcement.mutate({ shiftId })}
    />
  );
}
