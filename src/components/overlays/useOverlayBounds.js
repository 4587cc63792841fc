import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the `width` and `maxHeight` of an overlay in points. On iOS, Paper's Modal splits its
 * content style between two views, where `flex` and `maxWidth` would each size only one of them.
 */
export function useOverlayBounds({ maxWidth, horizontalMargin = 0, verticalMargin = 0 }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    width: Math.min(width - 2 * horizontalMargin, maxWidth),
    maxHeight: height - insets.top - 2 * verticalMargin,
  };
}
