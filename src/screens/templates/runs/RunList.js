import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, GroupedList, QueryState } from '../../../components';
import { useTemplateRuns } from '../../../hooks/templates/useTemplateRuns';
import { RunRow } from './RunRow';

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
