import { addDays, getEarlierDate, getWeekStartDate } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { createClosuresQuery } from '../services/queries/closures';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useToday';

// Every range that starts within this many days back shares one listener.
const SHARED_HISTORY_DAY_COUNT = 56;

/** Returns the closures that intersect [fromDate, toDate] in date order. `toDate` is optional. */
export function useClosures({ fromDate, toDate, enabled }) {
  const sharedFromDate = addDays(getWeekStartDate(useToday()), -SHARED_HISTORY_DAY_COUNT);
  const queryFromDate = getEarlierDate(fromDate, sharedFromDate);
  const state = useLiveQuery({
    queryKey: ['closures', queryFromDate],
    createQueries: (scope) => [createClosuresQuery(scope, queryFromDate)],
    offlineEntryName: 'closures',
    enabled,
  });
  const data = useMemo(() => {
    const closures = state.data?.filter(
      (closure) => closure.toDate >= fromDate && (!toDate || closure.fromDate <= toDate),
    );
    return closures && sortBy(closures, ['fromDate']);
  }, [state.data, fromDate, toDate]);
  return { ...state, data };
}
