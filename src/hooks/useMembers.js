import { useMemo } from 'react';

import { createMemberQueries } from '../services/queries/staff';
import { sortByName } from '../utils';
import { useLiveQuery } from './useLiveQuery';

/** Returns the members of `departmentIds`, or all members, by name. Workers may not call it. */
export function useMembers({ departmentIds, includeRemoved = false, enabled } = {}) {
  const sortedDepartmentIds = departmentIds ? [...departmentIds].sort() : null;
  const state = useLiveQuery({
    queryKey: ['members', sortedDepartmentIds],
    createQueries: (scope) => createMemberQueries(scope, sortedDepartmentIds),
    enabled,
  });
  const data = useMemo(() => {
    const members = state.data?.filter((member) => includeRemoved || member.status !== 'removed');
    return members && sortByName(members);
  }, [state.data, includeRemoved]);
  return { ...state, data };
}
