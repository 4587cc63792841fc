import { useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { clearDrag, useDragStore } from '../../../stores/dragStore';
import { DragContext } from './DragContext';
import { LONG_PRESS_MS } from './longPress';

/** A view in which a long press lifts `getItem()`: a `{ member, fromShift }`, or null for nothing. */
export function DragSource({ getItem, onTouchFinish, gestureTestId, ...viewProps }) {
  const { pointer, startDrag, reportPointer, releasePointer } = useContext(DragContext);
  const sourceId = useId();

  // A gesture emits no end event if its view unmounts, as it does when the app goes offline.
  useEffect(
    () => () => {
      if (useDragStore.getState().sourceId === sourceId) clearDrag();
    },
    [sourceId],
  );

  function liftItem() {
    const item = getItem();
    if (item) startDrag(item, sourceId);
  }

  const gesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onStart((event) => {
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      scheduleOnRN(liftItem);
    })
    .onUpdate((event) => {
      pointer.set({ x: event.absoluteX, y: event.absoluteY });
      reportPointer();
    })
    .onEnd((event, isDropped) => {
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
