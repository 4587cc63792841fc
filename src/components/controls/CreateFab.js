import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Floats at the bottom right of its parent, and is disabled offline. */
export function CreateFab({ label, icon = 'plus', onPress, style }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <FAB
      icon={icon}
      accessibilityLabel={label}
      color={isOffline ? colors.onSurfaceDisabled : colors.onPrimary}
      disabled={isOffline}
      onPress={() => onPress()}
      style={[styles.fab, { backgroundColor: isOffline ? colors.track : colors.primary }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
