import {
  AVAILABILITY_MODES,
  DEFAULT_AVAILABILITY_PERIOD,
  hasAvailabilityPeriods,
  MAX_PERIODS_PER_DAY,
} from '@rotaline/domain';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Columns,
  SegmentedField,
  Text,
  TextLink,
  TimeField,
  WrapRow,
} from '../../../components';
import { spacing } from '../../../constants/theme';

function PeriodFields({ control, name }) {
  const { t } = useTranslation();
  const period = useWatch({ control, name });
  const isOvernight = period?.endTime < period?.startTime;
  return (
    <Columns minColumnWidth={116}>
      <TimeField
        control={control}
        name={`${name}.startTime`}
        label={t('staff.availability.from')}
      />
      <TimeField
        control={control}
        name={`${name}.endTime`}
        label={t('staff.availability.until')}
        helperText={isOvernight ? t('staff.availability.nextDay') : undefined}
      />
    </Columns>
  );
}

function PeriodList({ control, name }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <PeriodFields key={id} control={control} name={`${name}.${index}`} />
      ))}
      <WrapRow style={styles.spread}>
        {fields.length < MAX_PERIODS_PER_DAY && (
          <TextLink
            label={t('staff.availability.addPeriod')}
            onPress={() => append(DEFAULT_AVAILABILITY_PERIOD, { shouldFocus: false })}
          />
        )}
        {fields.length > 1 && (
          <TextLink
            label={t('staff.availability.removePeriod')}
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </WrapRow>
    </>
  );
}

/** `onCopy`, when given, copies this day to the other working days. */
export function DayAvailabilityCard({ control, weekday, onCopy }) {
  const { t } = useTranslation();
  const name = `days.${weekday}`;
  const mode = useWatch({ control, name: `${name}.mode` });
  const weekdayName = t(`common.weekdays.${weekday}`);
  const options = AVAILABILITY_MODES.map((value) => ({
    value,
    label: t(`staff.availability.modes.${value}`),
  }));

  return (
    <Card testID={`availability-day-${weekday}`}>
      <WrapRow style={styles.spread}>
        <Text variant="titleMedium" accessibilityRole="header">
          {weekdayName}
        </Text>
        {onCopy && <TextLink label={t('staff.availability.copy')} onPress={onCopy} />}
      </WrapRow>
      <SegmentedField
        control={control}
        name={`${name}.mode`}
        label={weekdayName}
        options={options}
      />
      {hasAvailabilityPeriods({ mode }) && (
        <PeriodList control={control} name={`${name}.periods`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', columnGap: spacing.lg },
});
