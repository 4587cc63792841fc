import { useNavigation } from '@react-navigation/native';
import { canEditDepartment, canRequestCover } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Button, ReadOnlyNote } from '../../components';
import { OpenShiftOffer } from '../../components/requests/OpenShiftOffer';
import { useNow, useSession } from '../../hooks';
import { AddToCalendarButton } from './AddToCalendarButton';

/** What members can do about their own part in a shift, whatever their role. */
export function ViewerActions({ shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, isSupervisor, departmentsById } = useSession();
  const now = useNow();
  const readOnlyKey = isSupervisor
    ? 'shifts.detail.otherDepartment'
    : 'shifts.detail.workerReadOnly';

  return (
    <>
      {canRequestCover(member, shift, now) && (
        <Button
          variant="outlined"
          icon="account-switch"
          label={t('shifts.detail.askForCover')}
          requiresNetwork
          onPress={() => navigation.navigate('RequestForm', { type: 'cover', shiftId: shift.id })}
        />
      )}
      <OpenShiftOffer shift={shift} />
      <AddToCalendarButton shift={shift} />
      {!canEditDepartment(member, shift.departmentId) && (
        <ReadOnlyNote
          message={t(readOnlyKey, { departmentName: departmentsById[shift.departmentId].name })}
        />
      )}
    </>
  );
}
