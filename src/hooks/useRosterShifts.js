import { canReadShift, getWeekStartDate, listDates } from '@rotaline/domain';
import { useQuery } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { createRosterWeekSource } from '../services/liveSources';
import { useIdentity } from './useIdentity';
import { useIsOffline } from './useIsOffline';
import { useLiveSources } from './useLiveSources';
import { useQueryScope } from './useQueryScope';
import { useShiftsWithDepartments } from './useShiftsWithDepartments';
import { useStableArray } from './useStableArray';

// A cached week can be days older than the app's last contact with the server.
function useCacheUpdatedAt(weekSources) {
  const isOffline = useIsOffline();
  const { data } = useQuery({
    queryKey: ['cacheUpdatedAt', weekSources.map((source) => source.queryKey)],
    async queryFn() {
      const instants = compact(
        await Promise.all(weekSources.map((source) => source.readUpdatedAt())),
      );
      return instants.length > 0 ? Math.min(...instants) : null;
    },
    enabled: isOffline,
  });
  return isOffline && data ? data : undefined;
}

/**
 * Returns the shifts of `departmentIds` that start in [fromDate, toDate], in time order and
 * without cancelled ones. Shifts are loaded and cached per Monday–Sunday week, and `data` holds
 * the weeks loaded so far. Offline, `unavailableWeekStartDates` lists the weeks with no cached
 * copy, `isUnavailable` is true when that is all of them, and `lastUpdatedAt` is the time at which
 * the oldest of the others was loaded.
 */
export function useRosterShifts({ departmentIds, fromDate, toDate, enabled }) {
  const scope = useQueryScope();
  const { offlineCache } = useIdentity();
  const sortedDepartmentIds = useStableArray([...departmentIds].sort());
  const weekStartDates = uniq(listDates(fromDate, toDate).map(getWeekStartDate));

  const weekSources = weekStartDates.map((weekStartDate) => ({
    ...createRosterWeekSource(scope, offlineCache, weekStartDate, sortedDepartmentIds),
    enabled,
  }));
  const weeks = useLiveSources(weekSources);
  const lastUpdatedAt = useCacheUpdatedAt(weekSources);
  const unavailableWeekStartDates = useStableArray(
    weekStartDates.filter((_, weekIndex) => weeks.isUnavailable && !weeks.data[weekIndex]),
  );

  const shiftsInRange = useMemo(() => {
    const loadedWeeks = weeks.data.filter(Boolean);
    if (loadedWeeks.length === 0) return undefined;
    return loadedWeeks
      .flat()
      .filter((shift) => shift.startDate >= fromDate && shift.startDate <= toDate)
      .filter((shift) => shift.status !== 'cancelled' && canReadShift(scope.member, shift));
  }, [weeks.data, fromDate, toDate, scope.member]);
  const state = useShiftsWithDepartments({ ...weeks, data: shiftsInRange });

  const data = useMemo(() => {
    const selectedIds = new Set(sortedDepartmentIds);
    return state.data?.filter((shift) => selectedIds.has(shift.departmentId));
  }, [state.data, sortedDepartmentIds]);

  return {
    ...state,
    data,
    isUnavailable: state.isUnavailable && !data,
    unavailableWeekStartDates,
    lastUpdatedAt,
  };
}
