import { useNavigation } from '@react-navigation/native';
import { getWeekStartDate } from '@rotaline/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  GroupedList,
  Notice,
  SectionHeader,
  UnavailableState,
} from '../../../components';
import { ShiftRow } from '../../../components/shifts';
import { useSession } from '../../../hooks';
import { formatList, formatLongDate, getDistinctShortNames, joinDetails } from '../../../utils';
import { LeaveNote } from '../LeaveNote';
import { MonthCalendar } from './MonthCalendar';

const MAX_LISTED_NAME_COUNT = 3;

/** The month's calendar above the shifts of the selected day. */
export function MonthView({
  days,
  selectedDate,
  unavailableWeekStartDates,
  onSelectDate,
  onOpenWeek,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const day = days.find(({ date }) => date === selectedDate);
  const isDateUnavailable = (date) => unavailableWeekStartDates.includes(getWeekStartDate(date));

  function renderShift({ item: shift }) {
    const { [member.id]: ownName, ...otherNames } = getDistinctShortNames(shift.memberNames);
    const names = formatList(
      compact([ownName && t('roster.card.you'), ...Object.values(otherNames)]),
      MAX_LISTED_NAME_COUNT,
    );
    return (
      <ShiftRow
        shift={shift}
        subtitle={joinDetails(
          shift.status === 'draft' && t('values.status.draft'),
          names || t('shifts.nobody'),
        )}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      />
    );
  }

  return (
    <GroupedList
      hasFab
      data={day.shifts}
      renderItem={renderShift}
      ListHeaderComponent={
        <>
          <MonthCalendar
            days={days}
            selectedDate={selectedDate}
            isDateUnavailable={isDateUnavailable}
            onSelectDate={onSelectDate}
          />
          <SectionHeader
            title={formatLongDate(selectedDate)}
            actionLabel={t('roster.month.openWeek')}
            onAction={onOpenWeek}
          />
          {day.closures.map(({ id, name }) => (
            <Notice key={id} icon="store-off-outline" message={name} />
          ))}
          <LeaveNote leave={day.leave} />
        </>
      }
      ListEmptyComponent={
        isDateUnavailable(selectedDate) ? (
          <UnavailableState />
        ) : (
          <EmptyState icon="calendar-blank-outline" title={t('roster.empty.day')} />
        )
      }
    />
  );
}
