import { useNavigation } from '@react-navigation/native';
import { needsCover, removeShiftMember } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Columns, SwitchRow } from '../../components';
import { useCallable, useIsOffline, useNow } from '../../hooks';
import { showErrorSnackbar } from '../../stores/snackbarStore';
import { AddPersonSheet } from './AddPersonSheet';

/**
 * The ways in which a supervisor fills the shift. `absentMemberIds` need cover, but stay on the
 * shift, so they leave no vacancy for an offer.
 */
export function StaffingActions({ shift, absentMemberIds, onAssign }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);
  const setOpenMutation = useCallable('setShiftOpen', { onError: showErrorSnackbar });
  const canFindCover = needsCover(absentMemberIds.reduce(removeShiftMember, shift), now);
  const canOpenShift = needsCover(shift, now);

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
            onPress={() => navigation.navigate('FindCover', { shiftId: shift.id, absentMemberIds })}
          />
        )}
      </Columns>
      {canOpenShift && (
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
