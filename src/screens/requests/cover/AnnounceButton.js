import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCallable } from '../../../hooks';
import { showErrorSnackbar, showSnackbar } from '../../../stores/snackbarStore';

/** Tells the department's eligible `candidates` who have signed in. */
export function AnnounceButton({ shiftId, candidates }) {
  const { t } = useTranslation();
  const announcement = useCallable('announceOpenShift', {
    onSuccess: ({ notifiedCount }) =>
      showSnackbar(t('findCover.announced', { count: notifiedCount })),
    onError: showErrorSnackbar,
  });
  const eligibleCandidates = candidates.filter(
    ({ isOwnDepartment, errors }) => isOwnDepartment && errors.length === 0,
  );
  const count = candidates.filter(({ canOffer }) => canOffer).length;
  const context = count < eligibleCandidates.length ? 'signedIn' : undefined;
  return (
    <Button
      requiresNetwork
      variant="outlined"
      icon="bullhorn-outline"
      label={t('findCover.announce', { count, context })}
      isBusy={announcement.isPending}
      onPress={() => announcement.mutate({ shiftId })}
    />
  );
}
