import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  CardSkeleton,
  CreateFab,
  IconButton,
  QueryErrorNotice,
  QueryState,
  Screen,
} from '../../components';
import { sizes, spacing } from '../../constants/theme';
import { useBackButton, useIsOffline, useSession } from '../../hooks';
import { useRosterFilter } from '../../hooks/roster/useRosterFilter';
import { DraftBar } from './DraftBar';
import { MonthView } from './month/MonthView';
import { RosterMenu } from './RosterMenu';
import { RosterToolbar } from './RosterToolbar';
import { usePeriod } from './usePeriod';
import { useRoster } from './useRoster';
import { EmptyWeek } from './week/EmptyWeek';
import { MAX_STAFF_PANEL_WIDTH, WeekView } from './week/WeekView';

const MIN_TABLET_WIDTH = 720;

export function RosterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isManager, departmentsById } = useSession();
  const isOffline = useIsOffline();
  const isTablet = useWindowDimensions().width >= MIN_TABLET_WIDTH;
  const period = usePeriod();
  const { filter, setFilter, departments: filteredDepartments } = useRosterFilter();
  const roster = useRoster(filteredDepartments, period.range);
  const [isStaffOpen, setIsStaffOpen] = useState(false);

  const applyRouteParams = useEffectEvent(({ date, departmentId }) => {
    if (date) period.selectDate(date);
    if (departmentsById[departmentId])
      setFilter({ siteId: departmentsById[departmentId].siteId, departmentId });
  });
  useEffect(() => {
    if (route.params) applyRouteParams(route.params);
  }, [route.params]);

  const { query, days, departments, editableDepartmentIds } = roster;
  const isWeek = period.view === 'week';
  const isEmptyWeek = isWeek && roster.isEmpty;
  const canEdit = isManager || editableDepartmentIds.length > 0;
  const hasStaffList = canEdit && isWeek && !isEmptyWeek && !isOffline;
  const isStaffVisible = hasStaffList && (isTablet || isStaffOpen);
  // On a phone the button would cover the staff list, or the few rows under the month.
  const hasCreateButton = canEdit && !isEmptyWeek && (isTablet || (isWeek && !isStaffVisible));
  const closeStaff = () => setIsStaffOpen(false);
  useBackButton(closeStaff, { isEnabled: isStaffVisible && !isTablet });

  function createShift() {
    navigation.navigate('ShiftEdit', {
      startDate: period.selection.date,
      departmentId: editableDepartmentIds[0],
    });
  }

  return (
    <Screen
      title={t('roster.title')}
      isScrollable={false}
      isFullWidth
      isRefreshing={query.isRefreshing}
      lastUpdatedAt={query.lastUpdatedAt}
      headerLeft={
        hasStaffList &&
        !isTablet && (
          <IconButton
            icon={isStaffOpen ? 'account-multiple' : 'account-multiple-outline'}
            label={t(isStaffOpen ? 'roster.staff.hide' : 'roster.staff.show')}
            onPress={() => setIsStaffOpen(!isStaffOpen)}
          />
        )
      }
      headerRight={
        <RosterMenu period={period} filter={filter} departmentIds={editableDepartmentIds} />
      }
      toolbar={
        <RosterToolbar
          period={period}
          filter={filter}
          days={days}
          departments={departments}
          isReadOnly={!canEdit}
          onChangeFilter={setFilter}
        />
      }
    >
      {roster.failedSecondaryQuery && !query.error && (
        <View style={styles.notice}>
          <QueryErrorNotice
            title={t('roster.leaveLoadFailed')}
            query={roster.failedSecondaryQuery}
          />
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.body, (!isWeek || isEmptyWeek) && styles.centredColumn]}>
          <QueryState
            query={query}
            skeleton={<CardSkeleton cardCount={4} />}
            isEmpty={isEmptyWeek}
            empty={
              <EmptyWeek
                weekStartDate={period.range.fromDate}
                editableDepartmentIds={editableDepartmentIds}
                onCreateShift={canEdit ? createShift : undefined}
              />
            }
          >
            {isWeek ? (
              <WeekView
                key={[period.range.fromDate, filter.siteId, filter.departmentId].join()}
                days={days}
                departments={departments}
                editableDepartmentIds={isOffline ? [] : editableDepartmentIds}
                selection={period.selection}
                isStaffVisible={isStaffVisible}
                onCloseStaff={isTablet ? undefined : closeStaff}
                onMove={roster.moveMember}
              />
            ) : (
              <MonthView
                days={days}
                selectedDate={period.selection.date}
                unavailableWeekStartDates={query.unavailableWeekStartDates}
                onSelectDate={period.selectDate}
                onOpenWeek={() => period.setView('week')}
              />
            )}
          </QueryState>
        </View>
        {hasCreateButton && (
          <CreateFab
            label={t('roster.createShift')}
            onPress={createShift}
            style={isStaffVisible && styles.besideStaffPanel}
          />
        )}
      </View>
      <DraftBar
        draftCount={roster.draftCount}
        view={period.view}
        onPublish={() =>
          navigation.navigate('PublishShifts', {
            departmentIds: editableDepartmentIds,
            ...period.range,
          })
        }
      />
      {roster.overrideSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  besideStaffPanel: { marginRight: MAX_STAFF_PANEL_WIDTH },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  centredColumn: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
});
