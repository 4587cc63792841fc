import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { Card } from '../layout/Card';
import { RowGroup } from '../layout/RowGroup';

export function SkeletonBlock({ width = '100%', height = 14, radius = radii.control }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.track }} />;
}

/** Announces the blocks inside it as one loading indicator. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      testID="skeleton"
      style={[styles.skeleton, style]}
    >
      {children}
    </View>
  );
}

function SkeletonRow({ style }) {
  return (
    <View style={[styles.row, style]}>
      <SkeletonBlock width={40} height={40} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" height={10} />
      </View>
    </View>
  );
}

export function ListSkeleton({ rowCount = 5 }) {
  return (
    <Skeleton>
      <RowGroup>
        {range(rowCount).map((index) => (
          <SkeletonRow key={index} style={styles.paddedRow} />
        ))}
      </RowGroup>
    </Skeleton>
  );
}

export function CardSkeleton({ cardCount = 3 }) {
  return (
    <Skeleton>
      {range(cardCount).map((index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock height={56} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  paddedRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
