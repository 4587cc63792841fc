import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../components';
import { useCallable } from '../../hooks';
import { showErrorSnackbar, showSnackbar } from '../../stores/snackbarStore';

/** Edit, and for a draft Publish. */
export function EditorActions({ shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publication = useCallable('saveShift', {
    onSuccess: () => showSnackbar(t('shifts.published')),
    onError: showErrorSnackbar,
  });
  const isDraft = shift.status === 'draft';

  function publishShift() {
    publication.mutate({
      ...shift,
      shiftId: shift.id,
      expectedUpdatedAt: shift.updatedAt,
      status: 'published',
    });
  }

  return (
    <Columns>
      <Button
        variant={isDraft ? 'outlined' : 'primary'}
        icon="pencil-outline"
        label={t('shifts.detail.edit')}
        requiresNetwork
        onPress={() => navigation.navigate('ShiftEdit', { shiftId: shift.id })}
      />
      {isDraft && (
        <Button
          icon="send"
          label={t('shifts.publish')}
          isBusy={publication.isPending}
          requiresNetwork
          onPress={publishShift}
        />
      )}
    </Columns>
  );
}
