import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { Card } from './Card';

export function RowSeparator() {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

/** A card of rows with separators between them. */
export function RowGroup({ children, ...viewProps }) {
  return (
    <Card style={styles.group} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <RowSeparator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's part of a `RowGroup`, for a virtualised list. */
export function RowGroupItem({ isFirst, isLast, hasSeparator = true, children }) {
  const { colors, shadows } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, boxShadow: shadows.card };
  return (
    <View style={[styles.shadowClip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
      <View style={[styles.item, surfaceStyle, isFirst && styles.first, isLast && styles.last]}>
        {hasSeparator && !isFirst && <RowSeparator />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: spacing.lg },
  // Clips an item's shadow where it would fall on the adjacent item.
  shadowClip: { overflow: 'hidden', marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
  firstClip: { paddingTop: 2 },
  lastClip: { paddingBottom: spacing.xs },
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
