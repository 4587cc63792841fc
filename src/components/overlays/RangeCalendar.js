import { getMonthRange, getWeekRange, isDateInRange, listDates } from '@rotaline/domain';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { opacities, radii, sizes, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDayOfMonth, formatLongDate, formatMonth, formatWeekday } from '../../utils';
import { PeriodPager } from '../controls/PeriodPager';
import { Text } from '../display/Text';

const MAX_WEEK_COUNT = 6;

function DayCell({ date, range, isToday, disabled, onPress }) {
  const { colors } = useTheme();
  const isFirst = date === range?.fromDate;
  const isLast = date === range?.toDate;
  const isInRange = range !== null && isDateInRange(date, range);
  const isEndpoint = isFirst || isLast;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={formatLongDate(date)}
      aria-selected={isInRange}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={({ pressed }) => [
        styles.cell,
        isInRange && { backgroundColor: colors.primaryContainer },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.day,
          { borderColor: isToday ? colors.primary : colors.transparent },
          isEndpoint && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.5}
          style={isEndpoint && { color: colors.onPrimary }}
        >
          {formatDayOfMonth(date)}
        </Text>
      </View>
    </Pressable>
  );
}

/** One month at a time, with `range` (`{ fromDate, toDate }` or null) highlighted. */
export function RangeCalendar({ range, isDateDisabled, onPressDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthRange(range?.fromDate ?? today));
  const weeks = chunk(
    listDates(getWeekRange(month.fromDate).fromDate, getWeekRange(month.toDate).toDate),
    7,
  );

  function renderDay(date) {
    if (!isDateInRange(date, month)) return <View key={date} style={styles.cell} />;
    return (
      <DayCell
        key={date}
        date={date}
        range={range}
        isToday={date === today}
        disabled={isDateDisabled(date)}
        onPress={onPressDate}
      />
    );
  }

  return (
    <View>
      <PeriodPager
        title={formatMonth(month.fromDate)}
        previousLabel={t('pickers.previousMonth')}
        nextLabel={t('pickers.nextMonth')}
        onPrevious={() => setMonth(getMonthRange(month.fromDate, -1))}
        onNext={() => setMonth(getMonthRange(month.fromDate, 1))}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="bodySmall"
            isMuted
            isCentred
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the month buttons still while the user pages.
  weeks: { height: MAX_WEEK_COUNT * (sizes.touchTarget + 2), gap: 2, marginTop: spacing.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  firstCell: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  lastCell: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.control,
    borderWidth: 2,
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
