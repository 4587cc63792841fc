import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Equal columns that wrap once a column would be narrower than `minColumnWidth`, scaled by text size. */
export function Columns({ minColumnWidth = 136, gap = spacing.md, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.columns, { gap }, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
