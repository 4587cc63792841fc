import { summariseToday } from '@rotaline/domain';
import { useMemo } from 'react';

import { useNow } from '../useNow';
import { useToday } from '../useToday';
import { useTodayShifts } from '../useTodayShifts';

/** Returns today's staffing in `departmentIds`. */
export function useTodaySummary(departmentIds) {
  const now = useNow();
  const today = useToday();
  const state = useTodayShifts(departmentIds);
  const data = useMemo(
    () => state.data && summariseToday(state.data, { today, now }),
    [state.data, today, now],
  );
  return { ...state, data };
}
