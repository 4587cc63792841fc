import { addDays, getMonthRange, getWeekRange, isDateInRange } from '@rotaline/domain';
import { useCallback, useState } from 'react';

import { useToday } from '../../hooks';

/** The week or month on screen. `selection` is a new object at each choice, even of the same date. */
export function usePeriod() {
  const today = useToday();
  const [view, setView] = useState('week');
  const [selection, setSelection] = useState({ date: today });
  const selectDate = useCallback((date) => setSelection({ date }), []);

  function getRange(periodOffset) {
    return view === 'week'
      ? getWeekRange(addDays(selection.date, 7 * periodOffset))
      : getMonthRange(selection.date, periodOffset);
  }

  function stepPeriod(periodOffset) {
    const range = getRange(periodOffset);
    selectDate(isDateInRange(today, range) ? today : range.fromDate);
  }

  return { view, setView, selection, selectDate, stepPeriod, range: getRange(0) };
}
