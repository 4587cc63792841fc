import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSession } from '../../../hooks';
import { useDragStore } from '../../../stores/dragStore';
import { joinDetails } from '../../../utils';
import { getMountedColumnRange } from './gridLayout';

/**
 * Virtualises the grid's columns. Each returned column is `{ department, title, style }`; the style's
 * margin takes the width of the unmounted columns before it.
 */
export function useMountedColumns({ departments, columnWidth, visibleCount, offsetX }) {
  const { sitesById } = useSession();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  // Unmounting the column in which a drag began would cancel its gesture.
  const sourceDepartmentId = useDragStore((state) => state.item?.fromShift?.departmentId);

  useAnimatedReaction(
    () => Math.round(offsetX.get() / columnWidth),
    (columnIndex, previousIndex) => {
      if (columnIndex !== (previousIndex ?? 0)) scheduleOnRN(setFirstVisibleIndex, columnIndex);
    },
  );

  const { startIndex, endIndex } = getMountedColumnRange({
    firstVisibleIndex,
    visibleCount,
    columnCount: departments.length,
  });
  const hasSeveralSites = departments.some(({ siteId }) => siteId !== departments[0].siteId);
  const columns = [];
  let skippedCount = 0;
  departments.forEach((department, index) => {
    const isMounted =
      (index >= startIndex && index < endIndex) || department.id === sourceDepartmentId;
    if (isMounted) {
      const title = joinDetails(
        department.name,
        hasSeveralSites && sitesById[department.siteId]?.name,
      );
      columns.push({
        department,
        title,
        style: { width: columnWidth, marginLeft: skippedCount * columnWidth },
      });
    }
    skippedCount = isMounted ? 0 : skippedCount + 1;
  });

  return {
    columns,
    hasPreviousColumn: firstVisibleIndex > 0,
    hasNextColumn: firstVisibleIndex + visibleCount < departments.length,
  };
}
