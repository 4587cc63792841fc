import { addDays, getWeekStartDate } from '@rotaline/domain';

import { createTodayShiftsSource } from '../services/liveSources';
import { useIdentity } from './useIdentity';
import { useLiveSource } from './useLiveSources';
import { useQueryScope } from './useQueryScope';
import { useRosterShifts } from './useRosterShifts';
import { useSession } from './useSession';
import { useShiftsWithDepartments } from './useShiftsWithDepartments';
import { useStableArray } from './useStableArray';
import { useToday } from './useToday';

// Up to this many departments load the whole week, which the roster shares and the cache keeps.
const MAX_WEEK_DEPARTMENT_COUNT = 6;

function useTwoDayShifts({ departmentIds, today, enabled }) {
  const scope = useQueryScope();
  const { offlineCache } = useIdentity();
  const queriedIds = useSession().isManager ? null : [...departmentIds].sort();
  const state = useLiveSource({
    ...createTodayShiftsSource(scope, offlineCache, today, queriedIds),
    enabled,
  });
  const selectedIds = new Set(departmentIds);
  const shifts = useStableArray(
    state.data?.filter(
      (shift) => shift.status !== 'cancelled' && selectedIds.has(shift.departmentId),
    ),
  );
  return useShiftsWithDepartments({ ...state, data: shifts });
}

/**
 * Returns the shifts of `departmentIds` that start yesterday or today, in time order and without
 * cancelled ones. Workers may not call it.
 */
export function useTodayShifts(departmentIds) {
  const today = useToday();
  const hasManyDepartments = departmentIds.length > MAX_WEEK_DEPARTMENT_COUNT;
  const dayState = useTwoDayShifts({ departmentIds, today, enabled: hasManyDepartments });
  const usesWeek = !hasManyDepartments || dayState.isUnavailable;
  const weekState = useRosterShifts({
    departmentIds,
    fromDate: addDays(today, -1),
    toDate: today,
    enabled: usesWeek,
  });

  if (!usesWeek) return dayState;
  const isUnavailable = weekState.unavailableWeekStartDates.includes(getWeekStartDate(today));
  return { ...weekState, isUnavailable };
}
