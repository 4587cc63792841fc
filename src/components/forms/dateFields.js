import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { formatDateRange, formatDateWithYear } from '../../utils';
import { DateRangeSheet } from '../overlays/DateRangeSheet';
import { NativePicker } from '../overlays/NativePicker';
import { PickerInput } from './TextInput';
import { useField } from './useField';

const DEFAULT_TIME = '09:00';

function NativePickerInput({ mode, label, value, minDate, maxDate, onChange, ...inputProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput label={label} onPress={() => setIsOpen(true)} {...inputProps} />
      {isOpen && (
        <NativePicker
          mode={mode}
          title={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A `yyyy-MM-dd` input that is not bound to a form. */
export function DateInput({ value, ...inputProps }) {
  const today = useToday();
  return (
    <NativePickerInput
      mode="date"
      icon="calendar-outline"
      value={value || today}
      text={value ? formatDateWithYear(value) : ''}
      {...inputProps}
    />
  );
}

function TimeInput({ value, ...inputProps }) {
  return (
    <NativePickerInput
      mode="time"
      icon="clock-outline"
      value={value || DEFAULT_TIME}
      text={value ?? ''}
      {...inputProps}
    />
  );
}

export function DateField({ control, name, label, ...inputProps }) {
  return <DateInput {...useField({ control, name, label })} {...inputProps} />;
}

export function TimeField({ control, name, label, ...inputProps }) {
  return <TimeInput {...useField({ control, name, label })} {...inputProps} />;
}

/** One input for the form's `fromDate` and `toDate`. Other props go to `DateRangeSheet`. */
export function DateRangeField({ control, ...sheetProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('pickers.dates');
  const { ref, ...fromField } = useField({ control, name: 'fromDate', label: title });
  const toField = useField({ control, name: 'toDate', label: title });
  const [isOpen, setIsOpen] = useState(false);
  const hasRange = Boolean(fromField.value && toField.value);
  const errorMessage = fromField.errorMessage ?? toField.errorMessage;

  function selectRange({ fromDate, toDate }) {
    fromField.onChange(fromDate);
    toField.onChange(toDate);
  }

  return (
    <>
      <PickerInput
        ref={ref}
        label={title}
        icon="calendar-range"
        text={hasRange ? formatDateRange(fromField.value, toField.value, today) : ''}
        errorMessage={errorMessage && !hasRange ? t('pickers.datesRequired') : errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={{ fromDate: fromField.value, toDate: toField.value }}
          onSelect={selectRange}
          onDismiss={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
