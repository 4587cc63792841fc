import { sum } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks';
import { formatDayOfMonth, formatWeekday } from '../../../utils';
import { GUTTER_WIDTH } from './gridLayout';

/** Sticks to the top of the viewport until its row has scrolled out. */
function DayLabel({ date, rowTop, rowHeight, offsetY }) {
  const { colors } = useTheme();
  const today = useToday();
  const labelHeight = useSharedValue(0);
  const stickyStyle = useAnimatedStyle(() => {
    const offset = Math.min(offsetY.get() - rowTop, rowHeight - labelHeight.get());
    return { transform: [{ translateY: Math.max(0, offset) }] };
  });

  return (
    <Animated.View
      onLayout={(event) => labelHeight.set(event.nativeEvent.layout.height)}
      style={[styles.label, stickyStyle]}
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
    </Animated.View>
  );
}

/** The day labels, outside the horizontal scroll view. Each cell is as tall as its measured row. */
export function DayGutter({ days, rowHeights, offsetY }) {
  const { colors } = useTheme();
  const heights = days.map(({ date }) => rowHeights[date] ?? 0);
  return (
    <View aria-hidden style={styles.gutter}>
      {days.map(({ date }, index) => (
        <View
          key={date}
          style={[styles.cell, { height: rowHeights[date], borderColor: colors.outlineVariant }]}
        >
          <DayLabel
            date={date}
            rowTop={sum(heights.slice(0, index))}
            rowHeight={heights[index]}
            offsetY={offsetY}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { width: GUTTER_WIDTH },
  cell: { borderBottomWidth: StyleSheet.hairlineWidth },
  label: { alignItems: 'center', paddingVertical: spacing.sm },
});
