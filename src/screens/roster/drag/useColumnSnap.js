import { useEffect } from 'react';

import { useDragStore } from '../../../stores/dragStore';

/** Scrolls to the nearest column when a drag ends, because edge scrolling ignores `snapToInterval`. */
export function useColumnSnap({ horizontalRef, offsetX }, columnWidth) {
  useEffect(
    () =>
      useDragStore.subscribe((state, previousState) => {
        if (state.item || !previousState.item) return;
        const columnIndex = Math.round(offsetX.get() / columnWidth);
        horizontalRef.current?.scrollTo({ x: columnIndex * columnWidth });
      }),
    [horizontalRef, offsetX, columnWidth],
  );
}
