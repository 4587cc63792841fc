import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Button, CardSkeleton, EmptyState, QueryState, Screen } from '../../../components';
import { useSession } from '../../../hooks';
import { useTemplateRun, useTemplateRunSummary } from '../../../hooks/templates/useTemplateRuns';
import { RunDetails } from './RunDetails';

function NextStepButton({ run, draftCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, departmentId, fromDate, toDate, resumeDate } = run;

  function finishRun() {
    const settings = pick(run, ['templateId', 'departmentId', 'toDate', 'crews']);
    navigation.navigate('TemplatePreview', {
      input: { ...settings, runId: id, fromDate: resumeDate },
    });
  }

  function publishRun() {
    navigation.navigate('PublishShifts', {
      departmentIds: [departmentId],
      fromDate,
      toDate,
      templateRunId: id,
    });
  }

  return resumeDate ? (
    <Button label={t('templates.runs.finish')} requiresNetwork onPress={finishRun} />
  ) : (
    <Button
      icon="send"
      label={t('templates.runs.publish', { count: draftCount })}
      requiresNetwork
      onPress={publishRun}
    />
  );
}

export function TemplateRunScreen({ route }) {
  const { t } = useTranslation();
  const { editableDepartments } = useSession();
  const runQuery = useTemplateRun(route.params.runId);
  const summaryQuery = useTemplateRunSummary(route.params.runId);
  const run = runQuery.data;
  const draftCount = summaryQuery.data?.draftCount;
  const isEditable = editableDepartments.some(({ id }) => id === run?.departmentId);
  const hasNextStep = isEditable && (run.resumeDate !== null || draftCount > 0);
  return (
    <Screen
      title={t('templates.runs.title')}
      isRefreshing={summaryQuery.isRefreshing}
      footer={hasNextStep && <NextStepButton run={run} draftCount={draftCount} />}
    >
      <QueryState
        query={runQuery}
        skeleton={<CardSkeleton cardCount={3} />}
        empty={
          <EmptyState icon="calendar-remove-outline" title={t('templates.runs.missingTitle')} />
        }
      >
        {() => <RunDetails run={run} summaryQuery={summaryQuery} isEditable={isEditable} />}
      </QueryState>
    </Screen>
  );
}
