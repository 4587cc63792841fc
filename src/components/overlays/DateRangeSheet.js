import { countDays, LIMITS } from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateRange, joinDetails } from '../../utils';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Notice } from '../display/Notice';
import { WrapRow } from '../layout/WrapRow';
import { BottomSheet } from './BottomSheet';
import { RangeCalendar } from './RangeCalendar';

/**
 * Picks an inclusive `{ fromDate, toDate }` with two taps on a calendar, or with one tap on one of
 * `presets`: `[{ label, fromDate, toDate }]`.
 */
export function DateRangeSheet({
  value,
  presets = [],
  minDate,
  maxDate,
  maxDayCount = LIMITS.rangeDayCount,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation();
  const [range, setRange] = useState(value?.fromDate && value.toDate ? value : null);
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);
  const dayCount = range ? countDays(range.fromDate, range.toDate) : 0;
  const isTooLong = dayCount > maxDayCount;

  function isDateDisabled(date) {
    return Boolean((minDate && date < minDate) || (maxDate && date > maxDate));
  }

  function selectDate(date) {
    const isEndDate = isSelectingEnd && date >= range.fromDate;
    setRange({ fromDate: isEndDate ? range.fromDate : date, toDate: date });
    setIsSelectingEnd(!isEndDate);
  }

  function confirmRange({ fromDate, toDate }) {
    onDismiss();
    onSelect({ fromDate, toDate });
  }

  function getSubtitle() {
    if (!range) return t('pickers.chooseFirstDay');
    if (isSelectingEnd) return t('pickers.chooseLastDay');
    return joinDetails(
      formatDateRange(range.fromDate, range.toDate),
      t('units.days', { count: dayCount }),
    );
  }

  return (
    <BottomSheet
      title={t('pickers.dates')}
      subtitle={getSubtitle()}
      onDismiss={onDismiss}
      footer={
        <>
          {isTooLong && (
            <Notice tone="danger" message={t('validation.rangeTooLong', { maxDayCount })} />
          )}
          <Button
            label={t('common.done')}
            disabled={!range || isTooLong}
            onPress={() => confirmRange(range)}
          />
        </>
      }
    >
      {presets.length > 0 && (
        <WrapRow>
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={preset.fromDate === range?.fromDate && preset.toDate === range?.toDate}
              onPress={() => confirmRange(preset)}
            />
          ))}
        </WrapRow>
      )}
      <RangeCalendar range={range} isDateDisabled={isDateDisabled} onPressDate={selectDate} />
    </BottomSheet>
  );
}
