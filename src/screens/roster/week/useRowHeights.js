import { getWeekday, getWeekRange, listDates } from '@rotaline/domain';
import { sum } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getHeightChangeAbove } from './gridLayout';

/**
 * Collects the measured height of each day's row. Scrolls to `selection.date` when it is set, and
 * keeps the visible rows in position when a row above them changes height.
 */
export function useRowHeights(selection, { verticalRef, offsetY }) {
  const [rowHeights, setRowHeights] = useState({});
  const previousHeightsRef = useRef(rowHeights);
  const { fromDate, toDate } = getWeekRange(selection.date);
  const dates = listDates(fromDate, toDate);
  const weekHeights = dates.map((date) => rowHeights[date]);
  const isMeasured = weekHeights.every(Boolean);

  function scrollToOffset(y) {
    verticalRef.current?.scrollTo({ y, animated: false });
  }

  const compensateHeightChange = useEffectEvent(() => {
    const previousHeights = previousHeightsRef.current;
    previousHeightsRef.current = rowHeights;
    const y = offsetY.get();
    const heightChange = getHeightChangeAbove(y, { dates, previousHeights, rowHeights });
    if (heightChange !== 0) scrollToOffset(y + heightChange);
  });
  useEffect(() => compensateHeightChange(), [rowHeights]);

  const scrollToSelection = useEffectEvent(() => {
    scrollToOffset(sum(weekHeights.slice(0, getWeekday(selection.date))));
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
