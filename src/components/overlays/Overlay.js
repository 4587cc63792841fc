import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { motion } from '../../constants/theme';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useServices } from '../../hooks/useServices';
import { registerOverlay, useOverlayStore } from '../../stores/overlayStore';
import { hideSnackbar } from '../../stores/snackbarStore';
import { Text } from '../display/Text';

/**
 * Hides `children` from the screen reader while an overlay covers them, which Paper's Modal does
 * not do in a Portal. The layer of the screens has no `overlayId`.
 */
export function AccessibilityLayer({ overlayId, children }) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isCovered = useOverlayStore((state) => state.overlayIds.at(-1) !== overlayId);

  return (
    <View aria-hidden={isScreenReaderEnabled && isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

/**
 * Renders a sheet or a dialog at the `OverlayHost` while its screen is focused. If a link or a
 * notification opens another screen, the overlay is hidden but not dismissed, so its form keeps
 * its values.
 */
export function Overlay({ children }) {
  const overlayId = useId();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    // The keyboard and the snackbar would both cover the overlay.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    hideSnackbar();
    return registerOverlay(overlayId);
  }, [overlayId, isFocused]);

  if (!isFocused) return null;
  return (
    <Portal>
      <AccessibilityLayer overlayId={overlayId}>{children}</AccessibilityLayer>
    </Portal>
  );
}

/** The heading of an overlay. It takes the screen reader's focus after the entering animation. */
export function OverlayTitle(textProps) {
  const { screenReader } = useServices();
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    const timeoutId = setTimeout(() => screenReader.focusView(view), motion.durationMs);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return (
    <View ref={viewRef} accessible accessibilityRole="header">
      <Text {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
