import { hasRole } from '@rotaline/domain';
import { union, uniq } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import { createCollectionSource, createDocumentSource } from '../../services/liveSources';
import { sortByName } from '../../utils';
import { useIdentity } from '../useIdentity';
import { useLiveSources } from '../useLiveSources';
import { useServices } from '../useServices';

// A worker reads only `workerIds`, so that a cold start costs the same in a plant of any size.
function useNamedEntities(collectionName, workerIds) {
  const { firestore } = useServices().backend;
  const { identity, offlineCache } = useIdentity();
  const path = `orgs/${identity.orgId}/${collectionName}`;
  const state = useLiveSources(
    hasRole(identity, 'supervisor')
      ? [createCollectionSource(firestore, offlineCache, path)]
      : uniq(workerIds).map((id) => createDocumentSource(firestore, offlineCache, `${path}/${id}`)),
  );
  const entities = useMemo(() => sortByName(state.data.flat().filter(Boolean)), [state.data]);
  return { ...state, entities, isComplete: !state.data.includes(undefined) };
}

/** Returns the sites and departments that `member` needs. Each listed department has its site. */
export function useSitesAndDepartments(member) {
  const ownDepartmentIds = member?.departmentIds ?? [];
  const [requestedIds, setRequestedIds] = useState([]);
  const departmentState = useNamedEntities('departments', [...ownDepartmentIds, ...requestedIds]);
  const siteState = useNamedEntities(
    'sites',
    departmentState.entities.map((department) => department.siteId),
  );

  const departments = useMemo(() => {
    const siteIds = new Set(siteState.entities.map((site) => site.id));
    return departmentState.entities.filter((department) => siteIds.has(department.siteId));
  }, [departmentState.entities, siteState.entities]);

  const loadDepartments = useCallback((departmentIds) => {
    setRequestedIds((ids) => {
      const nextIds = union(ids, departmentIds);
      return nextIds.length === ids.length ? ids : nextIds;
    });
  }, []);

  return {
    sites: siteState.entities,
    departments,
    loadDepartments,
    isComplete: departmentState.isComplete && siteState.isComplete,
    queryStates: [departmentState, siteState],
  };
}
