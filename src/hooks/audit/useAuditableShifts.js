import { canEditDepartment, compareShiftsByStart, getWeekStartDate } from '@rotaline/domain';

import { createDepartmentWeekQueries } from '../../services/queries/shifts';
import { useLiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';

/** Returns the shifts on `date` whose history the member may read, cancelled shifts included. */
export function useAuditableShifts(date) {
  const { member, departments } = useSession();
  const departmentIds = departments
    .map(({ id }) => id)
    .filter((id) => canEditDepartment(member, id));
  const weekStartDate = getWeekStartDate(date);
  const state = useLiveQuery({
    queryKey: ['auditableShifts', weekStartDate, departmentIds],
    createQueries: (scope) => createDepartmentWeekQueries(scope, weekStartDate, departmentIds),
  });
  const data = state.data?.filter((shift) => shift.startDate === date).sort(compareShiftsByStart);
  return { ...state, data };
}
