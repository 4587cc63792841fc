import { useNavigation } from '@react-navigation/native';
import { canEditDepartment, isUnderstaffed } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Button, ShiftIcon, StaffingPill } from '../../../components';
import { useNow, useSession, useToday } from '../../../hooks';
import { formatRelativeDate, joinDetails } from '../../../utils';
import { ActionRow } from './ActionRow';

/** A shift's row, with Find cover for as long as the member can fill a vacancy on it. */
export function VacantShiftRow({ shift, detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, departmentsById } = useSession();
  const now = useNow();
  const today = useToday();
  const needsCover =
    isUnderstaffed(shift) && shift.end > now && canEditDepartment(member, shift.departmentId);

  return (
    <ActionRow
      left={<ShiftIcon shift={shift} />}
      title={departmentsById[shift.departmentId].name}
      titleAccessory={
        <StaffingPill assignedCount={shift.memberIds.length} requiredCount={shift.requiredCount} />
      }
      subtitle={joinDetails(formatRelativeDate(shift.startDate, today), shift.name, detail)}
      actions={
        needsCover && (
          <Button
            isCompact
            requiresNetwork
            variant="tonal"
            label={t('findCover.title')}
            onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
          />
        )
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
