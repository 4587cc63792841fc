import { MAX_CHECKED_SHIFT_COUNT } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';

import { Button, CardSkeleton, EmptyState, QueryState, Screen, Text } from '../../../components';
import { useSession } from '../../../hooks';
import { useOpenShifts } from '../../../hooks/requests';
import { AutoFillButton } from './AutoFillButton';
import { SupervisorOpenShiftList, WorkerOpenShiftList } from './openShiftLists';

export function OpenShiftsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isSupervisor } = useSession();
  const shiftsQuery = useOpenShifts({ limitCount: MAX_CHECKED_SHIFT_COUNT });
  const OpenShiftList = isSupervisor ? SupervisorOpenShiftList : WorkerOpenShiftList;

  const empty = (
    <EmptyState
      icon="hand-back-right-outline"
      title={t('openShifts.emptyTitle')}
      message={t(isSupervisor ? 'openShifts.supervisorEmptyMessage' : 'openShifts.emptyMessage')}
    >
      <Button
        variant="outlined"
        label={t('openShifts.openRoster')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Roster' })}
      />
    </EmptyState>
  );
  const limitNote = shiftsQuery.hasMore ? (
    <Text isMuted isCentred>
      {t('openShifts.limited')}
    </Text>
  ) : null;

  return (
    <Screen
      title={t('openShifts.title')}
      isScrollable={false}
      isRefreshing={shiftsQuery.isRefreshing}
      footer={
        isSupervisor && shiftsQuery.data?.length > 0 && <AutoFillButton shifts={shiftsQuery.data} />
      }
    >
      <QueryState query={shiftsQuery} skeleton={<CardSkeleton />} empty={empty}>
        {(shifts) => <OpenShiftList shifts={shifts} ListFooterComponent={limitNote} />}
      </QueryState>
    </Screen>
  );
}
