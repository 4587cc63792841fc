import { addDays, getWeekStartDate, summariseToday } from '@rotaline/domain';
import { useMemo } from 'react';

import { useNow } from '../useNow';
import { useRosterShifts } from '../useRosterShifts';
import { useToday } from '../useToday';

/** Returns today's staffing in `departmentIds`. */
export function useTodaySummary(departmentIds) {
  const now = useNow();
  const today = useToday();
  const state = useRosterShifts({ departmentIds, fromDate: addDays(today, -1), toDate: today });
  const data = useMemo(
    () => state.data && summariseToday(state.data, { today, now }),
    [state.data, today, now],
  );
  const isUnavailable = state.unavailableWeekStartDates.includes(getWeekStartDate(today));
  return { ...state, data, isUnavailable };
}
