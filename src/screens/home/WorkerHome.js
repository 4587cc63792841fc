import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Columns, QueryState } from '../../components';
import { PermissionPrompt } from '../../components/notifications/PermissionPrompt';
import { useNow, useOwnShifts } from '../../hooks';
import { useOwnRequests } from '../../hooks/requests';
import { ComingDaysSection } from './ComingDaysSection';
import { HomeFrame } from './HomeFrame';
import { HomeSkeleton } from './HomeSkeleton';
import { NextShiftCard } from './NextShiftCard';
import { NoShiftsCard } from './NoShiftsCard';
import { OpenShiftsLink } from './OpenShiftsLink';
import { RequestsSection } from './RequestsSection';

export function WorkerHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const shiftsQuery = useOwnShifts({ includeEnded: true });
  const requestsQuery = useOwnRequests();
  const nextShift = shiftsQuery.data?.find((shift) => shift.end > now);

  return (
    <HomeFrame isRefreshing={shiftsQuery.isRefreshing}>
      <QueryState query={shiftsQuery} skeleton={<HomeSkeleton />}>
        {(shifts) => (
          <>
            {nextShift ? (
              <>
                <NextShiftCard shift={nextShift} />
                <PermissionPrompt />
                <ComingDaysSection shifts={shifts} />
              </>
            ) : (
              <NoShiftsCard />
            )}
            <Columns minColumnWidth={156}>
              <Button
                requiresNetwork
                variant="outlined"
                icon="beach"
                label={t('home.askForTimeOff')}
                onPress={() => navigation.navigate('RequestForm', { type: 'holiday' })}
              />
              {nextShift && (
                <Button
                  requiresNetwork
                  variant="outlined"
                  icon="account-switch"
                  label={t('home.askForCover')}
                  onPress={() => navigation.navigate('RequestForm', { type: 'cover' })}
                />
              )}
            </Columns>
            <RequestsSection
              title={t('home.yourRequests')}
              actionLabel={t('common.seeAll')}
              requestsQuery={requestsQuery}
            />
            <OpenShiftsLink />
          </>
        )}
      </QueryState>
    </HomeFrame>
  );
}
