import { useEffect } from 'react';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { useDragStore } from '../../../stores/dragStore';

const MAX_EDGE_SIZE = 48;
const MAX_EDGE_RATIO = 0.2;
const MAX_SPEED_PER_MS = 0.7;
// A finger that only crosses an edge, as on its way from the staff list, must not scroll the grid.
const SCROLL_DELAY_MS = 250;

/** Returns -1 to 1: how far `position` is into the leading or trailing edge of a span. */
function getEdgeDepth(position, spanStart, spanSize) {
  'worklet';
  const edgeSize = Math.min(MAX_EDGE_SIZE, spanSize * MAX_EDGE_RATIO);
  const leadingDepth = (spanStart + edgeSize - position) / edgeSize;
  const trailingDepth = (position - (spanStart + spanSize - edgeSize)) / edgeSize;
  return leadingDepth > 0 ? -Math.min(1, leadingDepth) : Math.min(1, Math.max(0, trailingDepth));
}

/** Scrolls the grid on the UI thread while a dragged chip rests near an edge of `viewport`. */
export function useEdgeScroll({ pointer, viewport, scroll, reportPointer }) {
  const { horizontalRef, verticalRef, offsetX, offsetY } = scroll;
  const edgeDurationMs = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, y, width, height } = viewport.get();
    const depthX = getEdgeDepth(pointer.get().x, x, width);
    const depthY = getEdgeDepth(pointer.get().y, y, height);
    const isOverStaffList = pointer.get().x > x + width;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const isAtEdge = elapsedMs > 0 && !isOverStaffList && (depthX !== 0 || depthY !== 0);
    edgeDurationMs.set(isAtEdge ? edgeDurationMs.get() + elapsedMs : 0);
    if (edgeDurationMs.get() < SCROLL_DELAY_MS) return;

    const distance = MAX_SPEED_PER_MS * elapsedMs;
    scrollTo(horizontalRef, Math.max(0, offsetX.get() + depthX * distance), 0, false);
    scrollTo(verticalRef, 0, Math.max(0, offsetY.get() + depthY * distance), false);
    reportPointer();
  }, false);

  useEffect(
    () => useDragStore.subscribe(({ item }) => frameCallback.setActive(item !== null)),
    [frameCallback],
  );
}
