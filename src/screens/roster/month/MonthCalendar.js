import { getWeekday } from '@rotaline/domain';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { Card, Pill, Text, WrapRow } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks';
import { formatDayOfMonth } from '../../../utils';
import { describeDay } from '../describeDay';
import { OwnDayTag } from './OwnDayTag';

const CELL_WIDTH_PERCENT = 14.28;

function getCaption({ staffing, closures, hasOnlyDrafts }, t) {
  if (staffing.requiredCount === 0) return closures[0]?.name ?? '';
  if (hasOnlyDrafts && staffing.vacancyCount === 0) return t('values.status.draft');
  return `${staffing.filledCount}/${staffing.requiredCount}`;
}

function DayCell({ day, isSelected, isToday, isUnavailable, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const tone = day.staffing.vacancyCount > 0 ? 'danger' : undefined;
  const frameStyle = {
    backgroundColor: tone && tones[tone].fill,
    borderColor: isSelected ? colors.primary : colors.transparent,
  };

  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={describeDay(day)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, frameStyle]}
    >
      <>
        <Text
          variant="titleSmall"
          tone={tone}
          isBold={isToday}
          maxFontSizeMultiplier={1.4}
          style={isToday && styles.today}
        >
          {formatDayOfMonth(day.date)}
        </Text>
        <Text
          variant="labelSmall"
          isMuted
          tone={tone}
          isBold={Boolean(tone)}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={1.2}
        >
          {getCaption(day, t)}
        </Text>
        <OwnDayTag day={day} />
        {isUnavailable && (
          <Icon source="cloud-off-outline" size={11} color={colors.onSurfaceVariant} />
        )}
        {day.hasOverlap && <Icon source="layers" size={11} color={tones.warning.accent} />}
      </>
    </TouchableRipple>
  );
}

/** The month's days with their filled and required positions. */
export function MonthCalendar({ days, selectedDate, isDateUnavailable, onSelectDate }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {range(7).map((weekday) => (
          <Text
            key={weekday}
            variant="labelSmall"
            isMuted
            isCentred
            maxFontSizeMultiplier={1.4}
            style={[styles.cell, styles.weekday]}
          >
            {t(`common.shortWeekdays.${weekday}`)}
          </Text>
        ))}
        <View style={{ width: `${getWeekday(days[0].date) * CELL_WIDTH_PERCENT}%` }} />
        {days.map((day) => (
          <View key={day.date} style={styles.cell}>
            <DayCell
              day={day}
              isSelected={day.date === selectedDate}
              isToday={day.date === today}
              isUnavailable={isDateUnavailable(day.date)}
              onPress={() => onSelectDate(day.date)}
            />
          </View>
        ))}
      </View>
      <WrapRow style={styles.legend}>
        <Pill tone="danger" label={t('roster.month.understaffed')} />
        <Pill tone="warning" icon="layers" label={t('shifts.overlap')} />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${CELL_WIDTH_PERCENT}%`, padding: 1 },
  weekday: { paddingBottom: spacing.sm },
  day: {
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 2,
    borderRadius: radii.control,
    paddingTop: 1,
  },
  today: { textDecorationLine: 'underline' },
  legend: { justifyContent: 'center' },
});
