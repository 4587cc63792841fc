import { clamp } from 'es-toolkit';

export const GUTTER_WIDTH = 40;
export const CARD_GAP = 6;
const PREFERRED_COLUMN_WIDTH = 175;
const OVERSCAN_COLUMN_COUNT = 2;
const ROUNDING_TOLERANCE = 1;

/** Returns how many columns fit in a grid `gridWidth` wide, and the width of each with its gap. */
export function getColumnLayout({ gridWidth, columnCount, fontScale }) {
  const availableWidth = gridWidth - GUTTER_WIDTH;
  const fittingCount = Math.round(availableWidth / (PREFERRED_COLUMN_WIDTH * fontScale));
  const visibleCount = clamp(fittingCount, 1, Math.max(1, columnCount));
  return { visibleCount, columnWidth: availableWidth / visibleCount };
}

/** Returns the column indexes in [startIndex, endIndex) to mount: those on screen and a few beside them. */
export function getMountedColumnRange({ firstVisibleIndex, visibleCount, columnCount }) {
  const mountedCount = Math.min(columnCount, visibleCount + 2 * OVERSCAN_COLUMN_COUNT);
  const startIndex = clamp(
    firstVisibleIndex - OVERSCAN_COLUMN_COUNT,
    0,
    columnCount - mountedCount,
  );
  return { startIndex, endIndex: startIndex + mountedCount };
}

/** Returns the total change in height of the rows that ended at or above `offsetY`. */
export function getHeightChangeAbove(offsetY, { dates, previousHeights, rowHeights }) {
  let rowBottom = 0;
  let heightChange = 0;
  for (const date of dates) {
    if (!previousHeights[date]) break;
    rowBottom += previousHeights[date];
    if (rowBottom > offsetY + ROUNDING_TOLERANCE) break;
    heightChange += rowHeights[date] - previousHeights[date];
  }
  return heightChange;
}

/** Returns the item at `offset` in a vertical stack, and the offset within that item. */
function findStackItem(items, getHeight, offset) {
  let remainingOffset = offset;
  for (const item of items) {
    if (remainingOffset < getHeight(item)) return { item, offset: remainingOffset };
    remainingOffset -= getHeight(item);
  }
  return undefined;
}

/** Returns the shift whose card is at `point` in the grid's scrolled content, or undefined. */
export function findShiftAt({ days, departments, columnWidth, rowHeights, cardHeights }, point) {
  const department = departments[Math.floor(point.x / columnWidth)];
  const row = findStackItem(days, (day) => rowHeights[day.date], point.y);
  if (!department || !row) return undefined;
  const shifts = row.item.shiftsByDepartmentId[department.id] ?? [];
  return findStackItem(shifts, (shift) => CARD_GAP + cardHeights.get(shift.id), row.offset)?.item;
}
