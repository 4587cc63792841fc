import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Returns the refs, offsets and scroll handlers of the grid's two scroll views. */
export function useGridScroll() {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  return {
    offsetX,
    offsetY,
    horizontalRef: useAnimatedRef(),
    verticalRef: useAnimatedRef(),
    handleHorizontalScroll: useAnimatedScrollHandler((event) => offsetX.set(event.contentOffset.x)),
    handleVerticalScroll: useAnimatedScrollHandler((event) => offsetY.set(event.contentOffset.y)),
  };
}
