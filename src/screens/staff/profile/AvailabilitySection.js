import { useNavigation } from '@react-navigation/native';
import { toAvailabilityDays } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ListRow,
  ListSkeleton,
  QueryState,
  RowGroup,
  SectionHeader,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../hooks';
import { useAvailability } from '../../../hooks/staff/useAvailability';
import { formatAvailabilityDay } from '../../../utils';

const MODE_TONES = { only: 'info', except: 'warning', none: 'danger' };

function DaySummary({ weekday, day }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.day}>
      <Text variant="labelLarge">{t(`common.weekdays.${weekday}`)}</Text>
      <Text tone={MODE_TONES[day.mode]} isMuted={day.mode === 'any'} style={styles.summary}>
        {formatAvailabilityDay(day)}
      </Text>
    </View>
  );
}

export function AvailabilitySection({ memberId, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useAvailability(memberId);

  return (
    <>
      <SectionHeader
        title={t('staff.availability.title')}
        actionLabel={isEditable && !isOffline ? t('staff.availability.change') : undefined}
        onAction={() => navigation.navigate('StaffAvailability', { memberId })}
      />
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={1} />}
        empty={
          <RowGroup>
            <ListRow
              icon="calendar-check-outline"
              tone="success"
              title={t('staff.availability.always')}
              subtitle={t('staff.availability.alwaysDetail')}
            />
          </RowGroup>
        }
      >
        {(rows) => (
          <Card>
            {toAvailabilityDays(rows).map((day, weekday) => (
              <DaySummary key={weekday} weekday={weekday} day={day} />
            ))}
          </Card>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: spacing.lg },
  summary: { flex: 1, textAlign: 'right' },
});
