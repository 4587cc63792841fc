import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { Meter, Text } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks';
import { formatDayOfMonth, formatWeekday } from '../../../utils';
import { describeDay } from '../describeDay';

// One vacancy among 48 positions must still leave a visible gap in the bar.
const MAX_UNDERSTAFFED_RATIO = 0.7;

function StaffingMeter({ staffing: { requiredCount, filledCount, vacancyCount } }) {
  const ratio = requiredCount > 0 ? filledCount / requiredCount : 0;
  return vacancyCount > 0 ? (
    <Meter
      tone="danger"
      ratio={Math.max(0.15, ratio * MAX_UNDERSTAFFED_RATIO)}
      style={styles.meter}
    />
  ) : (
    <Meter tone="success" ratio={ratio} style={styles.meter} />
  );
}

/** The seven days with their staffing. A tap scrolls the grid to that day. */
export function WeekStrip({ days, onSelectDate }) {
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <TouchableRipple
          key={day.date}
          borderless
          accessibilityRole="button"
          accessibilityLabel={describeDay(day)}
          onPress={() => onSelectDate(day.date)}
          style={[
            styles.day,
            { borderColor: day.date === today ? colors.primary : colors.transparent },
          ]}
        >
          <>
            <Text variant="labelSmall" isMuted maxFontSizeMultiplier={1.4}>
              {formatWeekday(day.date)}
            </Text>
            <Text variant="titleSmall" maxFontSizeMultiplier={1.4}>
              {formatDayOfMonth(day.date)}
            </Text>
            <StaffingMeter staffing={day.staffing} />
          </>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
    paddingVertical: spacing.xs,
  },
  meter: { width: 26, marginTop: 2 },
});
