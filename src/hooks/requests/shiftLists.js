import { addDays, classifyLeaveShifts, getLeaveShiftRange } from '@rotaline/domain';

import {
  createColleagueShiftQueries,
  createPublishedMemberShiftsQuery,
  createShiftIdQueries,
} from '../../services/queries/shifts';
import { useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';
import { useShiftsWithDepartments } from '../useShiftsWithDepartments';
import { useToday } from '../useToday';
import { useLeave } from './useLeave';

/**
 * Returns `classifyLeaveShifts` of the member's published shifts for `period`, unless it is null.
 * `departmentIds` locates the approved leave of a member other than the signed-in one.
 */
export function useLeaveShifts(memberId, period, departmentIds) {
  const now = useNow();
  const selection = period && { memberId, ...getLeaveShiftRange(period) };
  const state = useShiftsWithDepartments(
    useLiveQuery({
      queryKey: ['leaveShifts', selection],
      createQueries: (scope) => [createPublishedMemberShiftsQuery(scope, selection)],
      enabled: period !== null,
    }),
  );
  // Approved leave matters only to a started shift, which may end on the day after `toDate`.
  const leaveQuery = useLeave({
    departmentIds,
    fromDate: period?.fromDate,
    toDate: period && addDays(period.toDate, 1),
    enabled: Boolean(state.data?.some(({ start }) => start <= now)),
  });
  const approvedLeave = leaveQuery.data?.filter((leave) => leave.memberId === memberId);
  return {
    ...state,
    data: state.data && classifyLeaveShifts(period, state.data, now, approvedLeave),
  };
}

/** Returns a colleague's next published shifts in the member's departments. */
export function useColleagueShifts(colleagueId) {
  const selection = { colleagueId, today: useToday() };
  return useShiftsWithDepartments(
    useLiveQuery({
      queryKey: ['colleagueShifts', selection],
      createQueries: (scope) => createColleagueShiftQueries(scope, selection),
    }),
  );
}

/** Returns the shifts that leave vacated. Workers may not call it, because some may be drafts. */
export function useDisplacedShifts({ displacedShiftIds }) {
  return useShiftsWithDepartments(
    useLiveQuery({
      queryKey: ['displacedShifts', displacedShiftIds],
      createQueries: (scope) => createShiftIdQueries(scope, displacedShiftIds),
    }),
  );
}
