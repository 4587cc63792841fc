import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice, Skeleton, SkeletonBlock } from '../../../components';
import { radii, sizes } from '../../../constants/theme';
import { BULK_CALL_TIMEOUT_MS } from '../../../constants/timeouts';
import { useCallable, useCallableQuery } from '../../../hooks';
import { showSnackbar } from '../../../stores/snackbarStore';

export function RemoveMemberDialog({ member: { id: memberId, name }, onRemoved, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previewQuery = useCallableQuery('previewMemberRemoval', { memberId });
  const removal = useCallable('removeMember', { timeoutMs: BULK_CALL_TIMEOUT_MS });

  function reportRemoval({ shiftCount }) {
    const action = {
      label: t('findCover.title'),
      onPress: () => navigation.navigate('OpenShifts'),
    };
    showSnackbar(
      t('staff.removal.done', { name, count: shiftCount }),
      shiftCount > 0 ? action : undefined,
    );
    onRemoved();
  }

  return (
    <ConfirmDialog
      title={t('staff.removal.title', { name })}
      message={t('staff.removal.message')}
      confirmLabel={t('common.remove')}
      isDestructive
      isBusy={removal.isPending}
      isConfirmDisabled={!previewQuery.data}
      error={removal.error ?? previewQuery.error}
      onConfirm={() => removal.mutate({ memberId }, { onSuccess: reportRemoval })}
      onDismiss={onDismiss}
    >
      {previewQuery.isLoading && (
        <Skeleton>
          <SkeletonBlock width="100%" height={sizes.touchTarget} radius={radii.control} />
        </Skeleton>
      )}
      {previewQuery.data && (
        <Notice
          tone={previewQuery.data.shiftCount > 0 ? 'warning' : 'neutral'}
          message={t('staff.removal.shifts', { count: previewQuery.data.shiftCount })}
        />
      )}
    </ConfirmDialog>
  );
}
