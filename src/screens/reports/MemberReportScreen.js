import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, FigureTiles, QueryState, Screen } from '../../components';
import { useCallableQuery } from '../../hooks';
import { formatDateRange } from '../../utils';
import { createHoursFigure } from './hourFormats';
import { MemberWeek } from './MemberWeek';
import { ReportSkeleton } from './ReportSkeleton';

const FIGURE_FIELD_NAMES = ['rosteredHours', 'overtimeHours', 'holidayHours', 'absenceHours'];

export function MemberReportScreen({ route }) {
  const { t } = useTranslation();
  const { memberName, ...input } = route.params;
  const reportQuery = useCallableQuery('getMemberReport', input);

  return (
    <Screen
      title={memberName}
      subtitle={formatDateRange(input.fromDate, input.toDate)}
      isScrollable={false}
      isRefreshing={reportQuery.isRefreshing}
    >
      <QueryState
        query={reportQuery}
        skeleton={<ReportSkeleton />}
        isEmpty={reportQuery.data?.weeks.length === 0}
        empty={
          <EmptyState
            icon="calendar-blank"
            title={t('reports.member.emptyTitle')}
            message={t('reports.member.emptyMessage', { memberName })}
          />
        }
      >
        {({ totals, weeks }) => (
          <CardList
            data={weeks}
            keyExtractor={(week) => week.weekStartDate}
            renderItem={({ item }) => <MemberWeek week={item} />}
            ListHeaderComponent={
              <FigureTiles
                figures={FIGURE_FIELD_NAMES.map((fieldName) =>
                  createHoursFigure(totals, fieldName),
                )}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
