import { useNavigation } from '@react-navigation/native';
import { HOUR_MS } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../components';
import { VacantShiftRow } from '../../components/shifts';
import { useNow, useSession, useToday } from '../../hooks';
import { formatTimeRange, joinDetails } from '../../utils';

const MAX_ROW_COUNT = 6;
const COUNTDOWN_THRESHOLD_MS = 2 * HOUR_MS;

function UnderstaffedRow({ shift }) {
  const { t } = useTranslation();
  const { departmentsById, sitesById, editableDepartments } = useSession();
  const now = useNow();
  const department = departmentsById[shift.departmentId];
  const isNameAmbiguous =
    editableDepartments.filter(({ name }) => name === department.name).length > 1;

  function getTimeLabel() {
    if (shift.end <= now) return t('home.rowEnded', { endTime: shift.endTime });
    if (shift.start <= now) return t('home.rowRunning', { endTime: shift.endTime });
    const durationMs = shift.start - now;
    return durationMs <= COUNTDOWN_THRESHOLD_MS
      ? t('home.rowStartsIn', { durationMs })
      : formatTimeRange(shift);
  }

  return (
    <VacantShiftRow
      shift={shift}
      subtitle={joinDetails(
        shift.name,
        getTimeLabel(),
        isNameAmbiguous && sitesById[department.siteId].name,
        shift.status === 'draft' && t('values.status.draft'),
      )}
    />
  );
}

export function UnderstaffedSection({ shifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (shifts.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('home.understaffedToday')}
        actionLabel={
          shifts.length > MAX_ROW_COUNT && t('home.seeAllCount', { count: shifts.length })
        }
        onAction={() => navigation.navigate('Roster', { date: today })}
      />
      <RowGroup testID="understaffed-shifts">
        {shifts.slice(0, MAX_ROW_COUNT).map((shift) => (
          <UnderstaffedRow key={shift.id} shift={shift} />
        ))}
      </RowGroup>
    </>
  );
}
