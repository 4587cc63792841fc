import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatNumber } from '../../utils';
import { Card } from '../layout/Card';
import { Columns } from '../layout/Columns';
import { useIsNarrow } from '../layout/useIsNarrow';
import { Text } from './Text';

/** Returns the figure of `count`, labelled by the catalogue's plural text `labelKey`. */
export function createCountFigure(labelKey, count, tone) {
  return { value: formatNumber(count), label: t(labelKey, { count }), tone };
}

/** Returns a count figure that has `tone` only while `count` is above 0. */
export function createAlertFigure(labelKey, count, tone = 'danger') {
  return createCountFigure(labelKey, count, count > 0 ? tone : undefined);
}

/** `figures` is `[{ value, label, tone }]`. Three share a line; four form a 2×2 grid on a phone. */
export function FigureTiles({ figures }) {
  const isNarrow = useIsNarrow();
  const maxHeadlineLength = isNarrow || figures.length === 3 ? 8 : 10;
  const hasLongValue = figures.some(({ value }) => String(value).length > maxHeadlineLength);
  return (
    <Columns gap={spacing.sm} minColumnWidth={figures.length === 3 ? 88 : 136}>
      {figures.map(({ value, label, tone }) => (
        <Card
          key={label}
          accessible
          accessibilityLabel={`${value} ${label}`}
          style={[styles.tile, isNarrow && styles.narrowTile]}
        >
          <Text
            variant={hasLongValue ? 'titleLarge' : 'headlineMedium'}
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="bodySmall" isMuted style={isNarrow && styles.narrowLabel}>
            {label}
          </Text>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingLeft: 14, paddingRight: 6, paddingVertical: 10 },
  narrowTile: { paddingLeft: 10, paddingRight: spacing.xs },
  narrowLabel: { fontSize: 12 },
});
