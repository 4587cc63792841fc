import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks';
import { formatDayOfMonth, formatWeekday } from '../../../utils';
import { GUTTER_WIDTH } from './gridLayout';

/** The day labels, outside the horizontal scroll view. Each is as tall as its measured row. */
export function DayGutter({ days, rowHeights }) {
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View aria-hidden style={styles.gutter}>
      {days.map(({ date }) => (
        <View
          key={date}
          style={[styles.label, { height: rowHeights[date], borderColor: colors.outlineVariant }]}
        >
          <Text variant="labelSmall" isMuted maxFontSizeMultiplier={1.4}>
            {formatWeekday(date)}
          </Text>
          <Text
            variant="titleMedium"
            isBold
            maxFontSizeMultiplier={1.4}
            style={date === today && { color: colors.link }}
          >
            {formatDayOfMonth(date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { width: GUTTER_WIDTH },
  label: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
