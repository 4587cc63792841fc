import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '../../components';
import { spacing } from '../../constants/theme';

const MAX_CHART_FONT_SCALE = 1.4;
const TEXT_PROPS = {
  numberOfLines: 1,
  ellipsizeMode: 'clip',
  maxFontSizeMultiplier: MAX_CHART_FONT_SCALE,
};

/** Returns how many days fit across a `ShiftChart` on a card. */
export function useChartColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, MAX_CHART_FONT_SCALE);
  if (scaledWidth >= 700) return 28;
  return scaledWidth >= 360 ? 14 : 7;
}

function ChartCell({ text, tone, isOutlined, accessibilityLabel }) {
  const { fill, accent } = useTheme().tones[tone];
  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.cell,
        { backgroundColor: fill, borderColor: accent },
        isOutlined && styles.outlinedCell,
      ]}
    >
      <Text variant="labelSmall" isBold tone={tone} {...TEXT_PROPS}>
        {text}
      </Text>
    </View>
  );
}

function ChartRow({ label, detail, columnCount, renderColumn, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      <View style={[styles.rowLabel, columnCount <= 7 && styles.wideRowLabel]}>
        <Text variant="labelMedium" numberOfLines={2} maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {label}
        </Text>
        {detail ? (
          <Text
            variant="labelSmall"
            isMuted
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {renderColumn(columnIndex)}
        </View>
      ))}
    </View>
  );
}

/**
 * A grid of rows by days, `columnCount` wide. `columns` is `[{ lines, description }]` and `rows` is
 * `[{ key, label, detail, cells: [{ text, tone, description, isOutlined }] }]`.
 */
export function ShiftChart({ columns, rows, columnCount }) {
  const { t } = useTranslation();

  function renderHeading(columnIndex) {
    return columns[columnIndex]?.lines.map((line, lineIndex) => (
      <Text key={lineIndex} variant="labelSmall" isMuted isCentred {...TEXT_PROPS}>
        {line}
      </Text>
    ));
  }

  function renderCell(row, columnIndex) {
    if (columnIndex >= columns.length) return null;
    const { description, ...cell } = row.cells[columnIndex];
    const labels = { row: row.label, column: columns[columnIndex].description, description };
    const accessibilityLabel = description && t('templates.preview.cellLabel', labels);
    return <ChartCell {...cell} accessibilityLabel={accessibilityLabel} />;
  }

  return (
    <View style={styles.chart}>
      <ChartRow aria-hidden columnCount={columnCount} renderColumn={renderHeading} />
      {rows.map((row) => (
        <ChartRow
          key={row.key}
          label={row.label}
          detail={row.detail}
          columnCount={columnCount}
          renderColumn={(columnIndex) => renderCell(row, columnIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  rowLabel: { width: '17%', paddingRight: spacing.xs },
  wideRowLabel: { width: '24%' },
  column: { flex: 1 },
  cell: { height: 26, borderRadius: 6, alignItems: 'center', justifyContent: 'center' },
  outlinedCell: { borderWidth: 2 },
});
