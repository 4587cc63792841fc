import { createMemberShiftQueries } from '../../services/queries/shifts';
import { useLiveQuery } from '../useLiveQuery';

/** Returns the members' shifts of every status and department that start in [fromDate, toDate]. */
export function useMemberShifts({ memberIds, fromDate, toDate }) {
  return useLiveQuery({
    queryKey: ['memberShiftRange', memberIds, fromDate, toDate],
    createQueries: (scope) => createMemberShiftQueries(scope, { memberIds, fromDate, toDate }),
  });
}
