import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSnackbarStore } from '../../stores/snackbarStore';

/** Floats at the bottom right of its parent, and is disabled offline. */
export function CreateFab({ label, onPress, style }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasSnackbar = useSnackbarStore((state) => state.snackbar !== null);
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={isOffline ? colors.onSurfaceDisabled : colors.onPrimary}
      disabled={isOffline}
      onPress={() => onPress()}
      style={[
        styles.fab,
        isInTab && hasSnackbar && styles.aboveSnackbar,
        isOffline && styles.outlined,
        { backgroundColor: isOffline ? colors.track : colors.primary, borderColor: colors.outline },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  outlined: { borderWidth: 1 },
  aboveSnackbar: { bottom: 96 },
});
