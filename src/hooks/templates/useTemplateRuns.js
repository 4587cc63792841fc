import { useIsFocused } from '@react-navigation/native';

import { createLatestRunQuery, createTemplateRunQueries } from '../../services/queries/templates';
import { useCallableQuery } from '../useCallableQuery';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

/** Returns the runs of the editable departments, newest first. It reloads on focus. */
export function useTemplateRuns() {
  const departmentIds = useSession().editableDepartments.map(({ id }) => id);
  return usePagedQuery({
    queryKey: ['templateRuns', departmentIds],
    createQueries: (scope) => createTemplateRunQueries(scope, departmentIds),
    orderByField: 'createdAt',
    enabled: useIsFocused(),
  });
}

export function useTemplateRun(id) {
  return useLiveDocument({ collectionName: 'templateRuns', id });
}

/** Returns the run with `runId`, or else the template's latest in the department, or null. */
export function usePreviousRun({ templateId, departmentId, runId }) {
  const runState = useTemplateRun(runId);
  const latestState = useLiveQuery({
    queryKey: ['latestTemplateRun', templateId, departmentId],
    createQueries: (scope) => [createLatestRunQuery(scope, { templateId, departmentId })],
    enabled: !runId,
  });
  if (runId) return runState;
  return { ...latestState, data: latestState.data && (latestState.data[0] ?? null) };
}

/** Returns the current shift counts of a run. It reloads on focus. */
export function useTemplateRunSummary(runId) {
  return useCallableQuery('summariseTemplateRun', { runId }, { enabled: useIsFocused() });
}
