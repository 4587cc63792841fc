import { getWeekday, getWeekRange, listDates } from '@rotaline/domain';
import { sum } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

/** Collects the measured height of each day's row, and scrolls to `selection.date` when it is set. */
export function useRowHeights(selection, verticalRef) {
  const [rowHeights, setRowHeights] = useState({});
  const { fromDate, toDate } = getWeekRange(selection.date);
  const weekHeights = listDates(fromDate, toDate).map((date) => rowHeights[date]);
  const isMeasured = weekHeights.every(Boolean);

  const scrollToSelection = useEffectEvent(() => {
    verticalRef.current?.scrollTo({
      y: sum(weekHeights.slice(0, getWeekday(selection.date))),
      animated: false,
    });
  });
  useEffect(() => {
    if (isMeasured) scrollToSelection();
  }, [isMeasured, selection]);

  function setRowHeight(date, height) {
    // A hidden tab reports a height of 0.
    if (height > 0) setRowHeights((heights) => ({ ...heights, [date]: height }));
  }

  return { rowHeights, setRowHeight };
}
