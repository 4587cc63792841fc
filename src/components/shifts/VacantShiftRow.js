import { useNavigation } from '@react-navigation/native';
import { canEditDepartment, needsCover, removeShiftMember } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, joinDetails } from '../../utils';
import { Button } from '../controls/Button';
import { ShiftIcon } from '../display/IconTile';
import { ActionRow } from '../layout/ActionRow';
import { ShiftStaffingPill } from './ShiftStaffingPill';

/**
 * A shift's row, with Find cover for as long as the member can fill a vacancy on it.
 * `absentMemberIds`, when given, do not count as its staffing.
 */
export function VacantShiftRow({ shift, absentMemberIds, detail, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, departmentsById } = useSession();
  const now = useNow();
  const today = useToday();
  const departmentName = departmentsById[shift.departmentId].name;
  const effectiveShift = (absentMemberIds ?? []).reduce(removeShiftMember, shift);
  const canFindCover =
    needsCover(effectiveShift, now) && canEditDepartment(member, shift.departmentId);

  return (
    <ActionRow
      left={<ShiftIcon shift={shift} />}
      title={departmentName}
      titleAccessory={<ShiftStaffingPill shift={effectiveShift} />}
      subtitle={joinDetails(formatRelativeDate(shift.startDate, today), shift.name, detail)}
      actions={
        canFindCover && (
          <Button
            isCompact
            requiresNetwork
            variant="tonal"
            label={t('findCover.title')}
            accessibilityHint={joinDetails(departmentName, shift.name)}
            onPress={() => navigation.navigate('FindCover', { shiftId: shift.id, absentMemberIds })}
          />
        )
      }
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      {...rowProps}
    />
  );
}
