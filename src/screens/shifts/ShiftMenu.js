import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallableDialog, OverflowMenu } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';

function DeleteShiftDialog({ shift, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = shift.status === 'draft';
  const textKey = isDraft ? 'shifts.detail.deleteDraft' : 'shifts.detail.cancelShift';

  function reportDeletion() {
    showSnackbar(t(isDraft ? 'shifts.detail.deleted' : 'shifts.detail.cancelled'));
    onDismiss();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CallableDialog
      title={t(`${textKey}Title`)}
      message={t(`${textKey}Message`, {
        name: shift.name,
        startDate: shift.startDate,
        count: shift.memberIds.length,
      })}
      confirmLabel={t(textKey)}
      cancelLabel={t('shifts.detail.keep')}
      functionName="deleteShift"
      input={{ shiftId: shift.id, expectedUpdatedAt: shift.updatedAt }}
      onSuccess={reportDeletion}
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
