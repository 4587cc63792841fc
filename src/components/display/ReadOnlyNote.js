import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

/** One line that says why the screen cannot be edited. */
export function ReadOnlyNote({ message, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.note, style]}>
      <Icon source="lock-outline" size={16} color={colors.onSurfaceVariant} />
      <Text variant="bodySmall" isMuted style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
  },
  text: { flexShrink: 1 },
});
