import { createUpcomingShiftsQuery } from '../../services/queries/shifts';
import { useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';
import { useShiftsWithDepartments } from '../useShiftsWithDepartments';
import { useStableArray } from '../useStableArray';
import { useToday } from '../useToday';

/** Returns the next published shifts of `member` that have not started, in time order. */
export function useUpcomingShifts(member) {
  const now = useNow();
  const today = useToday();
  const state = useLiveQuery({
    queryKey: ['upcomingShifts', member.id, today],
    createQueries: (scope) => [createUpcomingShiftsQuery(scope, { memberId: member.id, today })],
  });
  const shifts = useStableArray(state.data?.filter((shift) => shift.start > now));
  return useShiftsWithDepartments({ ...state, data: shifts });
}
