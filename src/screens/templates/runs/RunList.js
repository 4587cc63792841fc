import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, GroupedList, ListRow, Pill, QueryState } from '../../../components';
import { useSession } from '../../../hooks';
import { useTemplateRuns } from '../../../hooks/templates/useTemplateRuns';
import { formatDateRange, joinDetails } from '../../../utils';

export function RunRow({ run, ...rowProps }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const isUnfinished = run.resumeDate !== null;
  return (
    <ListRow
      icon="calendar-sync-outline"
      tone={isUnfinished ? 'warning' : 'info'}
      title={run.template.name}
      titleAccessory={
        isUnfinished && <Pill tone="warning" label={t('templates.runs.unfinished')} />
      }
      subtitle={joinDetails(
        departmentsById[run.departmentId].name,
        formatDateRange(run.fromDate, run.toDate),
        t('units.shifts', { count: run.committedShiftCount }),
      )}
      {...rowProps}
    />
  );
}

export function RunList({ onChooseTemplate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runsQuery = useTemplateRuns();
  const emptyState = (
    <EmptyState
      icon="calendar-sync-outline"
      title={t('templates.runs.emptyTitle')}
      message={t('templates.runs.emptyMessage')}
    >
      <Button label={t('templates.runs.chooseTemplate')} onPress={onChooseTemplate} />
    </EmptyState>
  );
  return (
    <QueryState query={runsQuery} empty={emptyState}>
      {(runs) => (
        <GroupedList
          data={runs}
          onEndReached={runsQuery.loadMore}
          renderItem={({ item: run }) => (
            <RunRow
              run={run}
              onPress={() => navigation.navigate('TemplateRun', { runId: run.id })}
            />
          )}
        />
      )}
    </QueryState>
  );
}
