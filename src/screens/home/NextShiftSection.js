import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader, ShiftIcon } from '../../components';
import { useNow, useOwnShifts, useSession, useToday } from '../../hooks';
import { formatRelativeDate, formatTimeRange, joinDetails } from '../../utils';

/** The next shift of a supervisor or manager. Renders nothing when they have none. */
export function NextShiftSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departmentsById } = useSession();
  const now = useNow();
  const today = useToday();
  const shift = useOwnShifts().data?.[0];
  if (!shift) return null;

  const isRunning = shift.start <= now;
  return (
    <>
      <SectionHeader title={t(isRunning ? 'home.currentShift' : 'home.nextShift')} />
      <RowGroup testID="next-shift">
        <ListRow
          left={<ShiftIcon shift={shift} />}
          title={joinDetails(
            isRunning ? t('home.now') : formatRelativeDate(shift.startDate, today),
            formatTimeRange(shift),
          )}
          subtitle={joinDetails(shift.name, departmentsById[shift.departmentId].name)}
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
        />
      </RowGroup>
    </>
  );
}
