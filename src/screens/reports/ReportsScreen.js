import { canEditDepartment, getWeekRange } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateRangeChip,
  EmptyState,
  ErrorNotice,
  QueryState,
  Screen,
  SearchField,
  SearchToggle,
  SiteDepartmentFilter,
  WrapRow,
} from '../../components';
import { useSession, useShareFile, useToday } from '../../hooks';
import { useReport } from '../../hooks/reports/useReport';
import { createRangePresets, matchesDepartmentFilter } from '../../utils';
import { ReportList } from './ReportList';
import { ReportSkeleton } from './ReportSkeleton';

const PRESET_NAMES = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'];

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, departments } = useSession();
  const today = useToday();
  const [range, setRange] = useState(getWeekRange(today));
  const [filter, setFilter] = useState({ siteId: null, departmentId: null });
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;
  // Archived departments are included, because their past hours still have to be paid.
  const ownDepartments = departments.filter(({ id }) => canEditDepartment(member, id));
  const departmentIds = ownDepartments
    .filter((department) => matchesDepartmentFilter(department, filter))
    .map(({ id }) => id);
  const selection = { ...range, departmentIds };

  const reportQuery = useReport(selection);
  const report = reportQuery.data;
  const isEmpty = report?.shiftCount === 0 && report.totals.claimedHours === 0;
  const share = useShareFile();

  const emptyState = (
    <EmptyState
      icon="chart-bar"
      title={t('reports.emptyTitle')}
      message={
        report?.draftCount
          ? t('reports.draftsLeftOut', { count: report.draftCount })
          : t('reports.emptyMessage')
      }
    >
      <Button
        variant="outlined"
        label={t('home.openRoster')}
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Roster', params: { date: range.fromDate } })
        }
      />
    </EmptyState>
  );
  if (departmentIds.length === 0) return <Screen title={t('reports.title')}>{emptyState}</Screen>;

  return (
    <Screen
      title={t('reports.title')}
      isScrollable={false}
      isRefreshing={reportQuery.isRefreshing}
      headerRight={<SearchToggle searchText={searchText} onChange={setSearchText} />}
      toolbar={
        <>
          <WrapRow>
            <DateRangeChip
              value={range}
              presets={createRangePresets(PRESET_NAMES, today)}
              onChange={setRange}
            />
            <SiteDepartmentFilter {...filter} departments={ownDepartments} onChange={setFilter} />
          </WrapRow>
          {isSearching && (
            <SearchField autoFocus label={t('reports.search')} onSearch={setSearchText} />
          )}
        </>
      }
      footer={
        <>
          <ErrorNotice error={share.error} />
          <Button
            icon="export-variant"
            label={t('reports.exportCsv')}
            disabled={!report || isEmpty}
            isBusy={share.isPending}
            onPress={() => share.mutate(report.file)}
          />
        </>
      }
    >
      <QueryState
        query={reportQuery}
        skeleton={<ReportSkeleton />}
        isEmpty={isEmpty}
        empty={emptyState}
      >
        <ReportList
          report={report}
          searchText={searchText ?? ''}
          onRefresh={reportQuery.retry}
          onOpenMember={({ memberId, name }) =>
            navigation.navigate('MemberReport', { ...selection, memberId, memberName: name })
          }
        />
      </QueryState>
    </Screen>
  );
}
