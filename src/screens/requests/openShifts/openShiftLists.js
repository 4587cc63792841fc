import { useIsFocused } from '@react-navigation/native';
import { getVacancyCount, hasErrors } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card, CardList, GroupedList, Pill } from '../../../components';
import { OfferControls } from '../../../components/requests/OpenShiftOffer';
import { VacantShiftRow } from '../../../components/shifts';
import { useRequestQueue, useShiftAssessments } from '../../../hooks/requests';
import { ShiftHeading } from '../ShiftHeading';

export function WorkerOpenShiftList({ shifts, ...listProps }) {
  const { t } = useTranslation();
  const assessmentsQuery = useShiftAssessments(shifts, { enabled: useIsFocused() });
  const isBlocked = ({ id }) => hasErrors(assessmentsQuery.data?.[id]?.violations ?? []);

  function renderCard({ item: shift }) {
    return (
      <Card>
        <ShiftHeading
          shift={shift}
          pill={
            <Pill tone="info" label={t('openShifts.places', { count: getVacancyCount(shift) })} />
          }
        />
        <OfferControls key={shift.id} shift={shift} assessmentsQuery={assessmentsQuery} />
      </Card>
    );
  }

  return (
    <CardList data={sortBy(shifts, [isBlocked, 'start'])} renderItem={renderCard} {...listProps} />
  );
}

export function SupervisorOpenShiftList({ shifts, ...listProps }) {
  const { t } = useTranslation();
  const { data: pendingRequests = [] } = useRequestQueue();

  function renderRow({ item: shift }) {
    const count = pendingRequests.filter(
      ({ type, shiftId }) => type === 'offer' && shiftId === shift.id,
    ).length;
    return <VacantShiftRow shift={shift} detail={count > 0 && t('openShifts.offers', { count })} />;
  }

  return <GroupedList data={shifts} renderItem={renderRow} {...listProps} />;
}
