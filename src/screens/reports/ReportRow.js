import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { sizes, spacing } from '../../constants/theme';

/** A pressable row of the chart or of a table. */
export function ReportRow({ children, ...pressableProps }) {
  return (
    <TouchableRipple accessibilityRole="button" {...pressableProps}>
      <View style={styles.row}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
