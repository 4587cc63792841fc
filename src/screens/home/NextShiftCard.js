import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { HeroCard, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { useNow, useSession, useToday } from '../../hooks';
import { formatList, formatRelativeDate, joinDetails } from '../../utils';
import { HeroHeading } from './HeroHeading';

const MAX_COLLEAGUE_NAME_COUNT = 2;

export function NextShiftCard({ shift }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { member, departmentsById, sitesById } = useSession();
  const now = useNow();
  const today = useToday();
  const isRunning = shift.start <= now;
  const department = departmentsById[shift.departmentId];
  const colleagueNames = shift.memberIds
    .filter((id) => id !== member.id)
    .map((id) => shift.memberNames[id]);

  return (
    <HeroCard
      testID="next-shift"
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <HeroHeading
        caption={t(isRunning ? 'home.currentShift' : 'home.nextShift')}
        pillIcon="clock-outline"
        pillLabel={
          isRunning
            ? t('home.endsIn', { durationMs: shift.end - now })
            : t('home.startsIn', { durationMs: shift.start - now })
        }
        headline={`${shift.startTime} – ${shift.endTime}`}
        detail={joinDetails(
          isRunning ? t('home.now') : formatRelativeDate(shift.startDate, today),
          shift.name,
          formatList([department.name, sitesById[department.siteId].name]),
        )}
      />
      {colleagueNames.length > 0 && (
        <View style={styles.colleagues}>
          <Icon source="account-multiple" size={18} color={colors.onHero} />
          <Text tone="hero" style={styles.colleagueNames}>
            {t('home.withColleagues', {
              names: formatList(colleagueNames, MAX_COLLEAGUE_NAME_COUNT),
            })}
          </Text>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  colleagues: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  colleagueNames: { flex: 1 },
});
