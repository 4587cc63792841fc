import { restrictOverlapMarks } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { useIsOffline } from './useIsOffline';
import { useSession } from './useSession';

/**
 * Returns `queryState` with its shifts in time order, each with its department in the session. A
 * worker's session loads another department on demand; its shifts are omitted until then.
 */
export function useShiftsWithDepartments({ data: shifts, ...queryState }) {
  const { departmentsById, loadDepartments, isSupervisor } = useSession();
  const isOffline = useIsOffline();

  const data = useMemo(() => {
    if (!shifts) return undefined;
    const loadedShifts = shifts.filter((shift) => shift.departmentId in departmentsById);
    return sortBy(isSupervisor ? loadedShifts : restrictOverlapMarks(loadedShifts), [
      'start',
      'id',
    ]);
  }, [shifts, departmentsById, isSupervisor]);
  const isAwaitingDepartments = data?.length !== shifts?.length;

  useEffect(() => {
    if (isAwaitingDepartments) loadDepartments(shifts.map((shift) => shift.departmentId));
  }, [isAwaitingDepartments, loadDepartments, shifts]);

  if (isAwaitingDepartments && data.length === 0) {
    return { ...queryState, data: undefined, isLoading: !isOffline, isUnavailable: isOffline };
  }
  return { ...queryState, data };
}
