import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, OverflowMenu } from '../../components';
import { useCallable } from '../../hooks';
import { showSnackbar } from '../../stores/snackbarStore';

function DeleteShiftDialog({ shift, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = shift.status === 'draft';
  const textKey = isDraft ? 'shifts.detail.deleteDraft' : 'shifts.detail.cancelShift';
  const deletion = useCallable('deleteShift', {
    onSuccess: () => {
      showSnackbar(t(isDraft ? 'shifts.detail.deleted' : 'shifts.detail.cancelled'));
      onDismiss();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <ConfirmDialog
      title={t(`${textKey}Title`)}
      message={t(`${textKey}Message`, {
        name: shift.name,
        startDate: shift.startDate,
        count: shift.memberIds.length,
      })}
      confirmLabel={t(textKey)}
      cancelLabel={t('shifts.detail.keep')}
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ shiftId: shift.id, expectedUpdatedAt: shift.updatedAt })}
      onDismiss={onDismiss}
    />
  );
}

/** The actions on a shift in a department that the member may edit. */
export function ShiftMenu({ shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const isCancelled = shift.status === 'cancelled';
  const params = { shiftId: shift.id };

  return (
    <>
      <OverflowMenu
        title={t('shifts.nameAndDate', shift)}
        items={[
          {
            label: t('shifts.detail.history'),
            icon: 'history',
            onPress: () => navigation.navigate('AuditLog', params),
          },
          !isCancelled && {
            label: t(
              shift.status === 'draft' ? 'shifts.detail.deleteDraft' : 'shifts.detail.cancelShift',
            ),
            icon: 'delete-outline',
            isDestructive: true,
            requiresNetwork: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && <DeleteShiftDialog shift={shift} onDismiss={() => setIsDeleting(false)} />}
    </>
  );
}
