import { useNavigation } from '@react-navigation/native';
import { needsCover } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Columns, SwitchRow } from '../../components';
import { useCallable, useIsOffline, useNow } from '../../hooks';
import { showErrorSnackbar } from '../../stores/snackbarStore';
import { AddPersonSheet } from './AddPersonSheet';

/** The ways in which a supervisor fills the shift. */
export function StaffingActions({ shift, onAssign }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);
  const setOpenMutation = useCallable('setShiftOpen', { onError: showErrorSnackbar });
  const canFindCover = needsCover(shift, now);

  return (
    <>
      <Columns minColumnWidth={156}>
        <Button
          variant="outlined"
          icon="account-plus-outline"
          label={t('shifts.detail.addPerson')}
          requiresNetwork
          onPress={() => setIsAdding(true)}
        />
        {canFindCover && (
          <Button
            variant="tonal"
            icon="account-search-outline"
            label={t('findCover.title')}
            requiresNetwork
            onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
          />
        )}
      </Columns>
      {canFindCover && (
        <Card>
          <SwitchRow
            label={t('shifts.detail.openSwitch')}
            description={t('shifts.detail.openHelp')}
            value={setOpenMutation.isPending ? setOpenMutation.variables.isOpen : shift.isOpen}
            disabled={isOffline || setOpenMutation.isPending}
            onChange={(isOpen) => setOpenMutation.mutate({ shiftId: shift.id, isOpen })}
          />
        </Card>
      )}
      {isAdding && (
        <AddPersonSheet shift={shift} onSelect={onAssign} onDismiss={() => setIsAdding(false)} />
      )}
    </>
  );
}
