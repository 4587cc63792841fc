import { selectionAsync } from 'expo-haptics';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clearDrag, useDragStore } from '../../../stores/dragStore';
import { useEdgeScroll } from './useEdgeScroll';

/**
 * Tracks a dragged chip. The chip follows the finger on the UI thread; React renders only when the
 * finger enters another card. The caller attaches `viewportRef` to the visible part of the grid.
 * @param {object} options
 * @param {object} options.scroll From `useGridScroll`.
 * @param {(point: { x: number, y: number }) => ?object} options.findShift By content coordinates.
 * @param {(move: { member, fromShift, toShift }) => void} options.onDrop
 */
export function useRosterDrag({ scroll, viewportRef, findShift, onDrop }) {
  const { width, height } = useWindowDimensions();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const activeSourceId = useSharedValue(null);
  const viewport = useSharedValue({ x: 0, y: 0, width, height });
  const { offsetX, offsetY } = scroll;

  const callbacksRef = useRef(null);
  useLayoutEffect(() => {
    callbacksRef.current = { findShift, onDrop };
  });

  const drag = useMemo(() => {
    function findTargetShift(point) {
      const { item } = useDragStore.getState();
      const shift = item && point && callbacksRef.current.findShift(point);
      return shift && shift.id !== item.fromShift?.id ? shift : null;
    }

    function startDrag(item) {
      viewportRef.current.measure((left, top, viewWidth, viewHeight, x, y) =>
        viewport.set({ x, y, width: viewWidth, height: viewHeight }),
      );
      useDragStore.setState({ item });
      selectionAsync();
      // After a search in the staff list, the keyboard covers the grid.
      Keyboard.dismiss();
    }

    function updateTarget(point) {
      const targetShiftId = findTargetShift(point)?.id ?? null;
      if (targetShiftId !== useDragStore.getState().targetShiftId)
        useDragStore.setState({ targetShiftId });
    }

    function finishDrag(point) {
      const { item } = useDragStore.getState();
      const toShift = findTargetShift(point);
      clearDrag();
      if (toShift) callbacksRef.current.onDrop({ ...item, toShift });
    }

    /** Returns the pointer in content coordinates, or null when it is outside the grid. */
    function getContentPoint() {
      'worklet';
      const x = pointer.get().x - viewport.get().x;
      const y = pointer.get().y - viewport.get().y;
      const isInside = x >= 0 && y >= 0 && x < viewport.get().width && y < viewport.get().height;
      return isInside ? { x: x + offsetX.get(), y: y + offsetY.get() } : null;
    }

    function reportPointer() {
      'worklet';
      scheduleOnRN(updateTarget, getContentPoint());
    }

    function releasePointer(isDropped) {
      'worklet';
      scheduleOnRN(finishDrag, isDropped ? getContentPoint() : null);
    }

    return { pointer, activeSourceId, startDrag, reportPointer, releasePointer };
  }, [pointer, activeSourceId, viewport, viewportRef, offsetX, offsetY]);

  useEdgeScroll({ pointer, viewport, scroll, reportPointer: drag.reportPointer });
  return drag;
}
