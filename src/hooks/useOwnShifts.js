import { createUpcomingShiftsQuery } from '../services/queries/shifts';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';
import { useShiftsWithDepartments } from './useShiftsWithDepartments';
import { useStableArray } from './useStableArray';
import { useToday } from './useToday';

export const OWN_SHIFTS_ENTRY_NAME = 'ownShifts';

/**
 * Returns the member's running and upcoming published shifts in time order, at most 20.
 * `includeEnded` adds the finished shifts that started yesterday or today.
 */
export function useOwnShifts({ includeEnded = false } = {}) {
  const now = useNow();
  const today = useToday();
  const state = useLiveQuery({
    queryKey: ['cachedShifts', 'own', today],
    createQueries: (scope) => [createUpcomingShiftsQuery(scope, { today })],
    offlineEntryName: OWN_SHIFTS_ENTRY_NAME,
  });
  const shifts = useStableArray(state.data?.filter((shift) => includeEnded || shift.end > now));
  return useShiftsWithDepartments({ ...state, data: shifts });
}
