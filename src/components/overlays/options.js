import { getDistinctNames } from '@rotaline/domain';
import { useMemo } from 'react';

import { useSession } from '../../hooks/useSession';
import { formatList, joinDetails } from '../../utils';

/** Returns picker options for `departments`, described by site when there are several sites. */
export function useDepartmentOptions(departments) {
  const { sites, sitesById } = useSession();
  return departments.map(({ id, name, siteId }) => ({
    value: id,
    label: name,
    description: sites.length > 1 ? sitesById[siteId]?.name : undefined,
  }));
}

/** Returns picker options for `members`, with namesakes told apart. */
export function useMemberOptions(members) {
  const { departmentsById } = useSession();
  return useMemo(() => {
    if (!members) return [];
    const namesById = getDistinctNames(members);
    return members.map(({ id, name, jobTitle, departmentIds = [], employeeNumber }) => ({
      value: id,
      label: namesById[id],
      description: joinDetails(
        jobTitle,
        formatList(
          departmentIds.map((departmentId) => departmentsById[departmentId]?.name),
          2,
        ),
      ),
      keywords: employeeNumber,
      avatarName: name,
    }));
  }, [members, departmentsById]);
}
