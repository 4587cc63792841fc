import { getPaidHours, HOUR_MS, spansClockChange } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard, ListRow, Notice, Pill, RowGroup, Text, WrapRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useSession } from '../../hooks';
import { formatList, formatLongDate, joinDetails } from '../../utils';

const STATUS_ICONS = { draft: 'pencil-outline', published: 'check', cancelled: 'close' };

/** When and where the shift is, and what it needs. */
export function ShiftSummary({ shift }) {
  const { t } = useTranslation();
  const { departmentsById, sitesById } = useSession();
  const department = departmentsById[shift.departmentId];
  const elapsedMs = shift.end - shift.start;
  const hasSkills = shift.requiredSkills.length > 0;

  return (
    <>
      <HeroCard>
        <WrapRow style={styles.dateLine}>
          <Text tone="hero">{formatLongDate(shift.startDate)}</Text>
          <Pill
            tone="hero"
            icon={STATUS_ICONS[shift.status]}
            label={t(`values.status.${shift.status}`)}
          />
        </WrapRow>
        <View>
          <Text
            tone="hero"
            variant="displaySmall"
            style={shift.status === 'cancelled' && styles.cancelled}
          >
            {shift.startTime} – {shift.endTime}
          </Text>
          <Text tone="hero" variant="titleMedium">
            {joinDetails(
              shift.name,
              formatList([department.name, sitesById[department.siteId].name]),
            )}
          </Text>
        </View>
        <Text tone="hero">
          {joinDetails(
            t('shifts.detail.paidHours', { hours: getPaidHours(shift) }),
            shift.breakMinutes > 0 && t('shifts.detail.break', shift),
          )}
        </Text>
      </HeroCard>
      {shift.status === 'cancelled' && (
        <Notice tone="danger" message={t('shifts.detail.cancelledNotice')} />
      )}
      {shift.status === 'draft' && (
        <Notice icon="eye-off-outline" message={t('shifts.detail.draftNotice')} />
      )}
      {spansClockChange(shift) && (
        <Notice
          tone="warning"
          icon="clock-edit-outline"
          message={t('shifts.detail.clockChange', { hours: elapsedMs / HOUR_MS })}
        />
      )}
      {(hasSkills || shift.notes !== '') && (
        <RowGroup>
          {hasSkills && (
            <ListRow
              icon="certificate-outline"
              title={t('fields.requiredSkills')}
              subtitle={formatList(shift.requiredSkills)}
            />
          )}
          {shift.notes !== '' && (
            <ListRow icon="note-text-outline" title={t('fields.notes')} subtitle={shift.notes} />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateLine: { justifyContent: 'space-between', columnGap: spacing.sm },
  cancelled: { textDecorationLine: 'line-through' },
});
