import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Columns, Notice, QueryState } from '../../components';
import { PermissionPrompt } from '../../components/notifications/PermissionPrompt';
import { useHasShifts, useSession, useToday } from '../../hooks';
import { useTodaySummary } from '../../hooks/home/useTodaySummary';
import { usePendingRequests } from '../../hooks/requests';
import { HomeFrame } from './HomeFrame';
import { HomeSkeleton } from './HomeSkeleton';
import { NextShiftSection } from './NextShiftSection';
import { NoShiftsCard } from './NoShiftsCard';
import { OpenShiftsLink } from './OpenShiftsLink';
import { RequestsSection } from './RequestsSection';
import { SetupChecklist } from './SetupChecklist';
import { TodayCard } from './TodayCard';
import { UnderstaffedSection } from './UnderstaffedSection';

function TodayOverview({ summary, onOpenRoster }) {
  const { t } = useTranslation();
  return (
    <>
      <TodayCard summary={summary} />
      {summary.draftCount > 0 && (
        <Notice
          tone="warning"
          message={t('home.draftsToday', { count: summary.draftCount })}
          actionLabel={t('home.review')}
          onAction={onOpenRoster}
        />
      )}
      <UnderstaffedSection shifts={summary.understaffedShifts} />
    </>
  );
}

export function SupervisorHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editableDepartments, isManager } = useSession();
  const today = useToday();
  const departmentIds = editableDepartments.map((department) => department.id);
  const summaryQuery = useTodaySummary(departmentIds);
  const hasShiftsQuery = useHasShifts(isManager ? null : departmentIds);
  const requestsQuery = usePendingRequests();
  const openRoster = () => navigation.navigate('Roster', { date: today });

  return (
    <HomeFrame isRefreshing={summaryQuery.isRefreshing}>
      <QueryState query={[summaryQuery, hasShiftsQuery]} skeleton={<HomeSkeleton />}>
        {(summary, hasShifts) => (
          <>
            {hasShifts ? (
              <TodayOverview summary={summary} onOpenRoster={openRoster} />
            ) : (
              <NoShiftsCard />
            )}
            <RequestsSection
              title={t('home.waitingForYou')}
              actionLabel={t('home.seeAllCount', { count: requestsQuery.data?.length ?? 0 })}
              requestsQuery={requestsQuery}
            />
            {hasShifts && (
              <Columns minColumnWidth={156}>
                <Button icon="calendar-month" label={t('home.openRoster')} onPress={openRoster} />
                <Button
                  requiresNetwork
                  variant="outlined"
                  icon="account-off-outline"
                  label={t('home.recordAbsence')}
                  onPress={() => navigation.navigate('RecordAbsence')}
                />
              </Columns>
            )}
            <OpenShiftsLink />
            <NextShiftSection />
            {hasShifts && <PermissionPrompt />}
            {isManager && <SetupChecklist />}
          </>
        )}
      </QueryState>
    </HomeFrame>
  );
}
