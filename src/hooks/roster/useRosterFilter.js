import { canEditDepartment } from '@rotaline/domain';
import { partition } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import { setRosterFilter, useRosterFilterStore } from '../../stores/rosterFilterStore';
import { matchesDepartmentFilter } from '../../utils';
import { useSession } from '../useSession';

// A larger site opens on one department, so that the first load does not grow with the plant.
const MAX_DEFAULT_DEPARTMENT_COUNT = 6;

function getDefaultFilter({ member, isSupervisor, activeDepartments }) {
  const homeDepartment =
    activeDepartments.find(({ id }) => member.departmentIds.includes(id)) ?? activeDepartments[0];
  if (!isSupervisor || !homeDepartment) return { siteId: null, departmentId: null };
  const { id, siteId } = homeDepartment;
  const departmentCount = activeDepartments.filter(
    (department) => department.siteId === siteId,
  ).length;
  return { siteId, departmentId: departmentCount > MAX_DEFAULT_DEPARTMENT_COUNT ? id : null };
}

/** Returns the filter and the departments that match it, archived included, editable ones first. */
export function useRosterFilter() {
  const session = useSession();
  const { member, departments: allDepartments, activeDepartments } = session;
  const storedFilter = useRosterFilterStore((filters) => filters[member.id]);
  const isUsable =
    storedFilter &&
    activeDepartments.some((department) => matchesDepartmentFilter(department, storedFilter));
  const { siteId, departmentId } = isUsable ? storedFilter : getDefaultFilter(session);

  const departments = useMemo(() => {
    const matches = allDepartments.filter((department) =>
      matchesDepartmentFilter(department, { siteId, departmentId }),
    );
    return partition(matches, ({ id }) => canEditDepartment(member, id)).flat();
  }, [allDepartments, siteId, departmentId, member]);
  const setFilter = useCallback((filter) => setRosterFilter(member.id, filter), [member.id]);

  return { filter: { siteId, departmentId }, setFilter, departments };
}
