import { createOwnShiftsQuery } from '../services/queries/common';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';
import { useShiftsWithDepartments } from './useShiftsWithDepartments';
import { useStableArray } from './useStableArray';
import { useToday } from './useToday';

/** Returns the member's running and upcoming published shifts in time order, at most 20. */
export function useOwnShifts() {
  const now = useNow();
  const today = useToday();
  const state = useLiveQuery({
    queryKey: ['cachedShifts', 'own', today],
    createQueries: (scope) => [createOwnShiftsQuery(scope, today)],
    offlineEntryName: 'ownShifts',
  });
  const unfinishedShifts = useStableArray(state.data?.filter((shift) => shift.end > now));
  return useShiftsWithDepartments({ ...state, data: unfinishedShifts });
}
