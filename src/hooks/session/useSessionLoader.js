import { canEditDepartment, hasRole } from '@rotaline/domain';
import { keyBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { createDocumentSource } from '../../services/liveSources';
import { useIdentity } from '../useIdentity';
import { useLiveSources } from '../useLiveSources';
import { useServices } from '../useServices';
import { useSitesAndDepartments } from './useSitesAndDepartments';

function createSession({ member, organisation, sites, departments, ...otherFields }) {
  const sitesById = keyBy(sites, (site) => site.id);
  const activeDepartments = departments.filter(
    (department) => !department.archived && !sitesById[department.siteId].archived,
  );
  return {
    member,
    organisation,
    timeZone: organisation.timeZone,
    sites,
    sitesById,
    departments,
    departmentsById: keyBy(departments, (department) => department.id),
    activeSites: sites.filter((site) => !site.archived),
    activeDepartments,
    editableDepartments: activeDepartments.filter(({ id }) => canEditDepartment(member, id)),
    isManager: hasRole(member, 'manager'),
    isSupervisor: hasRole(member, 'supervisor'),
    ...otherFields,
  };
}

/** Loads the value of `useSession`. `session` is null until all its documents have loaded. */
export function useSessionLoader() {
  const { firestore } = useServices().backend;
  const { identity, offlineCache, signOut } = useIdentity();
  const orgPath = `orgs/${identity.orgId}`;
  const documentState = useLiveSources(
    [`${orgPath}/members/${identity.memberId}`, orgPath, `${orgPath}/constraints/current`].map(
      (path) => createDocumentSource(firestore, offlineCache, path),
    ),
  );
  const [member, organisation, constraints] = documentState.data;
  const { sites, departments, loadDepartments, isComplete, queryStates } =
    useSitesAndDepartments(member);

  const hasValidClaims = member?.status === 'active' && member.appRole === identity.appRole;
  const currentSession = useMemo(() => {
    if (!hasValidClaims || !organisation || !constraints || !isComplete) return null;
    return createSession({
      member,
      organisation,
      constraints,
      sites,
      departments,
      loadDepartments,
      signOut: () => signOut(),
    });
  }, [
    hasValidClaims,
    isComplete,
    member,
    organisation,
    constraints,
    sites,
    departments,
    loadDepartments,
    signOut,
  ]);

  // Screens keep the last complete session while a new department loads or the claims refresh.
  const [session, setSession] = useState(null);
  if (currentSession && currentSession !== session) setSession(currentSession);

  const failedState = [documentState, ...queryStates].find((state) => state.error);
  return { session, member, error: failedState?.error, retry: failedState?.retry };
}
