import { useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { clearDrag } from '../../../stores/dragStore';
import { DragContext } from './DragContext';
import { LONG_PRESS_MS } from './longPress';

/**
 * A view in which a long press starts dragging `getItem()`: a `{ member, fromShift }`, or null for nothing.
 * `activeSourceId` is a lock: while one source holds it, the gestures of the others are ignored.
 */
export function DragSource({ getItem, onTouchFinish, gestureTestId, ...viewProps }) {
  const { pointer, activeSourceId, startDrag, reportPointer, releasePointer } =
    useContext(DragContext);
  const sourceId = useId();

  // A gesture emits no end event if its view unmounts, as it does when the app goes offline.
  useEffect(
    () => () => {
      if (activeSourceId.get() !== sourceId) return;
      activeSourceId.set(null);
      clearDrag();
    },
    [activeSourceId, sourceId],
  );

  function startItemDrag() {
    const item = getItem();
    if (item) startDrag(item);
  }

  const gesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onStart((event) => {
      if (activeSourceId.get() !== null) return;
      activeSourceId.set(sourceId);
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      scheduleOnRN(startItemDrag);
    })
    .onUpdate((event) => {
      if (activeSourceId.get() !== sourceId) return;
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      reportPointer();
    })
    .onEnd((event, isDropped) => {
      if (activeSourceId.get() !== sourceId) return;
      activeSourceId.set(null);
      releasePointer(isDropped);
    })
    .onFinalize(() => {
      if (onTouchFinish) scheduleOnRN(onTouchFinish);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
