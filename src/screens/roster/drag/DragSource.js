import { useContext } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { DragContext } from './DragContext';
import { LONG_PRESS_MS } from './longPress';

/** A view in which a long press lifts `getItem()`: a `{ member, fromShift }`, or null for nothing. */
export function DragSource({ getItem, onTouchFinish, gestureTestId, ...viewProps }) {
  const { pointer, startDrag, reportPointer, releasePointer } = useContext(DragContext);

  function liftItem() {
    const item = getItem();
    if (item) startDrag(item);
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
