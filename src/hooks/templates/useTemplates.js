import { useMemo } from 'react';

import { createTeamQueries, createTemplateQueries } from '../../services/queries/templates';
import { sortByName } from '../../utils';
import { useLiveDocument } from '../useLiveDocument';
import { useLiveQuery } from '../useLiveQuery';

function useLiveQueryByName(options) {
  const state = useLiveQuery(options);
  const data = useMemo(() => state.data && sortByName(state.data), [state.data]);
  return { ...state, data };
}

export function useTemplates() {
  return useLiveQueryByName({ queryKey: ['templates'], createQueries: createTemplateQueries });
}

export function useTemplate(id) {
  return useLiveDocument({ collectionName: 'templates', id });
}

export function useTeams(departmentIds) {
  return useLiveQueryByName({
    queryKey: ['teams', departmentIds],
    createQueries: (scope) => createTeamQueries(scope, departmentIds),
  });
}
