import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardSkeleton,
  createAlertFigure,
  createCountFigure,
  FigureTiles,
  ListRow,
  Notice,
  QueryState,
  ReadOnlyNote,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { useSession } from '../../../hooks';
import { CrewRow } from '../CrewRow';
import { getDeletionTextContext } from '../labels';
import { DeleteRunDialog } from './DeleteRunDialog';
import { RunProgress } from './RunProgress';
import { RunRow } from './RunRow';

function RunFigures({ draftCount, publishedCount, understaffedCount }) {
  const { t } = useTranslation();
  return (
    <>
      <FigureTiles
        figures={[
          createCountFigure('templates.runs.drafts', draftCount),
          createCountFigure('templates.runs.published', publishedCount),
          createAlertFigure('templates.runs.understaffed', understaffedCount),
        ]}
      />
      {draftCount > 0 && <Notice icon="eye-off-outline" message={t('templates.runs.draftsHelp')} />}
    </>
  );
}

function canDeleteRun(run, { deletableCount, keptCount }) {
  return deletableCount > 0 || keptCount === 0 || run.resumeDate !== null;
}

export function RunDetails({ run, summaryQuery, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departmentsById } = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id: runId, templateId, departmentId } = run;
  const summary = summaryQuery.data;

  function openDeleteDialog() {
    summaryQuery.retry();
    setIsDialogOpen(true);
  }

  return (
    <>
      <RowGroup>
        <RunRow run={run} />
      </RowGroup>
      {!isEditable && (
        <ReadOnlyNote
          message={t('templates.runs.readOnly', { name: departmentsById[departmentId].name })}
        />
      )}
      {run.resumeDate !== null && (
        <Notice tone="warning" title={t('templates.runs.unfinishedTitle')}>
          <RunProgress
            committedShiftCount={run.committedShiftCount}
            plannedShiftCount={run.plannedShiftCount}
            tone="warning"
          />
        </Notice>
      )}
      <QueryState query={summaryQuery} skeleton={<CardSkeleton cardCount={1} />}>
        {() => <RunFigures {...summary} />}
      </QueryState>
      <RowGroup>
        <ListRow
          icon="calendar-month-outline"
          title={t('templates.runs.openRoster')}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Roster',
              params: { date: run.fromDate, departmentId },
            })
          }
        />
        {isEditable && (
          <ListRow
            icon="calendar-arrow-right"
            title={t('templates.runs.extend')}
            subtitle={t('templates.runs.extendHelp', { toDate: run.toDate })}
            requiresNetwork
            onPress={() =>
              navigation.navigate('TemplateApply', { templateId, departmentId, runId })
            }
          />
        )}
        {isEditable && summary && canDeleteRun(run, summary) && (
          <ListRow
            icon="delete-outline"
            tone="danger"
            titleTone="danger"
            title={t('templates.runs.delete', { context: getDeletionTextContext(summary) })}
            right={null}
            requiresNetwork
            onPress={openDeleteDialog}
          />
        )}
      </RowGroup>
      <SectionHeader title={t('templates.apply.crewsTitle')} />
      <RowGroup>
        {run.crews.map((crew) => (
          <CrewRow
            key={crew.teamIndex}
            offset={run.template.teamOffsets[crew.teamIndex]}
            crew={crew}
          />
        ))}
      </RowGroup>
      {isDialogOpen && (
        <DeleteRunDialog
          runId={runId}
          summaryQuery={summaryQuery}
          onDeleted={() => navigation.goBack()}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
