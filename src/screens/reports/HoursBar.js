import { formatReportHours } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../components';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { formatReportDuration } from './hourFormats';
import { ReportRow } from './ReportRow';

const BAR_HEIGHT = 16;
const BAR_RADIUS = 5;
const SEGMENT_GAP_PERCENT = 1;
const DIGIT_WIDTH = 9;

/** One member's bar. Each bar is its own SVG, so that a list can virtualise the chart. */
export function HoursBar({ row, maxHours, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { name, rosteredHours, rosteredOvertimeHours } = row;
  const percentPerHour = (100 - SEGMENT_GAP_PERCENT) / (maxHours || 1);
  const regularPercent = (rosteredHours - rosteredOvertimeHours) * percentPerHour;
  // Every row reserves the width of the largest value, so that all bars share one scale.
  const valueWidth = maxHours.toFixed(2).length * DIGIT_WIDTH * fontScale;

  return (
    <ReportRow
      accessibilityLabel={t('reports.barLabel', {
        name,
        rostered: formatReportDuration(rosteredHours),
        overtime: formatReportDuration(rosteredOvertimeHours),
      })}
      onPress={onPress}
    >
      <Text variant="bodySmall" style={styles.name}>
        {name}
      </Text>
      <View style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors.surfaceVariant} />
          <Rect
            width={`${regularPercent}%`}
            height={BAR_HEIGHT}
            rx={BAR_RADIUS}
            fill={tones.info.accent}
          />
          {rosteredOvertimeHours > 0 && (
            <Rect
              x={`${regularPercent + SEGMENT_GAP_PERCENT}%`}
              width={`${rosteredOvertimeHours * percentPerHour}%`}
              height={BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={tones.late.accent}
            />
          )}
        </Svg>
      </View>
      <Text variant="labelLarge" style={[styles.value, { minWidth: valueWidth }]}>
        {formatReportHours(rosteredHours)}
      </Text>
    </ReportRow>
  );
}

const styles = StyleSheet.create({
  name: { flex: 3 },
  track: { flex: 5 },
  value: { textAlign: 'right' },
});
