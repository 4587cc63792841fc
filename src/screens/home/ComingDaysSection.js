import { useNavigation } from '@react-navigation/native';
import { addDays, getPaidHours, isDateInRange, listDates } from '@rotaline/domain';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { Card, IconTile, SectionHeader, ShiftIcon, Text, useIsNarrow } from '../../components';
import { describeRequestKind } from '../../components/requests/describeRequest';
import { radii, spacing } from '../../constants/theme';
import { useToday } from '../../hooks';
import { useLeave } from '../../hooks/requests';
import {
  formatDayOfMonth,
  formatHours,
  formatList,
  formatLongDate,
  formatTimeRange,
  formatWeekday,
} from '../../utils';

const DAY_COUNT = 7;

function CellText(textProps) {
  return (
    <Text
      variant="labelMedium"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.15}
      {...textProps}
    />
  );
}

function DayIcon({ shift, leave }) {
  const size = useIsNarrow() ? 28 : 32;
  if (shift) return <ShiftIcon shift={shift} size={size} />;
  const { icon, tone } = leave ? describeRequestKind(leave) : { icon: 'minus', tone: 'neutral' };
  return <IconTile icon={icon} tone={tone} size={size} />;
}

function DayCell({ date, shifts, leave, isToday }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const offLabel = t(leave ? 'home.dayOnLeave' : 'home.dayOff');
  const shiftLabels = shifts.map((shift) => `${shift.name} ${formatTimeRange(shift)}`);

  function openDay() {
    if (shifts.length === 1) navigation.navigate('ShiftDetail', { shiftId: shifts[0].id });
    else navigation.navigate('Roster', { date });
  }

  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={`${formatLongDate(date)}: ${formatList(shiftLabels) || offLabel}`}
      onPress={openDay}
      style={[styles.cell, { borderColor: isToday ? colors.primary : colors.transparent }]}
    >
      <View style={styles.cellContent}>
        <CellText isMuted style={styles.regular}>
          {formatWeekday(date)}
        </CellText>
        <CellText variant="labelLarge" isBold>
          {formatDayOfMonth(date)}
        </CellText>
        <DayIcon shift={shifts[0]} leave={leave} />
        <CellText isMuted style={styles.regular}>
          {shifts[0]?.startTime ?? offLabel}
        </CellText>
        {shifts.length > 1 && (
          <CellText tone="info">{t('common.moreCount', { count: shifts.length - 1 })}</CellText>
        )}
      </View>
    </TouchableRipple>
  );
}

export function ComingDaysSection({ shifts }) {
  const { t } = useTranslation();
  const today = useToday();
  const toDate = addDays(today, DAY_COUNT - 1);
  const dates = listDates(today, toDate);
  const { data: leaveRequests } = useLeave({ fromDate: today, toDate });
  const paidHours = sumBy(
    shifts.filter((shift) => dates.includes(shift.startDate)),
    getPaidHours,
  );

  return (
    <>
      <SectionHeader title={t('home.comingDays')} detail={formatHours(paidHours)} />
      <Card style={styles.card}>
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            isToday={date === today}
            leave={leaveRequests?.find((leave) => isDateInRange(date, leave))}
            shifts={shifts.filter((shift) => shift.startDate === date)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: spacing.xs },
  cell: { flex: 1, borderRadius: radii.control, borderWidth: 2 },
  cellContent: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  regular: { fontWeight: '400', letterSpacing: 0 },
});
