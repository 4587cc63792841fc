import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getVacancyCount } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardList, Notice, Pill, StaffingPill } from '../../../components';
import { useRequestQueue, useShiftAssessments } from '../../../hooks/requests';
import { OfferControls } from './OpenShiftOffer';
import { ShiftHeading } from './ShiftHeading';

export function WorkerOpenShiftList({ shifts, ...listProps }) {
  const { t } = useTranslation();
  const assessmentsQuery = useShiftAssessments(shifts, { enabled: useIsFocused() });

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

  return <CardList data={shifts} renderItem={renderCard} {...listProps} />;
}

export function SupervisorOpenShiftList({ shifts, ...listProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: pendingRequests = [] } = useRequestQueue();

  function renderCard({ item: shift }) {
    const names = pendingRequests
      .filter(({ type, shiftId }) => type === 'offer' && shiftId === shift.id)
      .map(({ memberName }) => memberName);
    return (
      <Card>
        <ShiftHeading
          shift={shift}
          pill={
            <StaffingPill
              assignedCount={shift.memberIds.length}
              requiredCount={shift.requiredCount}
            />
          }
        />
        {names.length > 0 && (
          <Notice
            icon="hand-back-right"
            message={t('openShifts.offers', { count: names.length, names, maxCount: 3 })}
          />
        )}
        <Button
          requiresNetwork
          variant="tonal"
          label={t('findCover.title')}
          onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
        />
      </Card>
    );
  }

  return <CardList data={shifts} renderItem={renderCard} {...listProps} />;
}
