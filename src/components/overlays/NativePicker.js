import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useServices } from '../../hooks/useServices';
import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';

// The picker runs in UTC, which has no clock changes, so the phone's zone cannot alter a value.
const PICKER_TIME_ZONE = 'UTC';
const MONDAY = 1;

function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode, date) {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

function DialogPicker({ pickerProps, onConfirm, onDismiss }) {
  const { DateTimePicker } = useServices();
  // The Android dialog resets its selection when a handler changes, so the first ones are kept.
  const [handlers] = useState({ onValueChange: (_event, date) => onConfirm(date), onDismiss });
  return <DateTimePicker {...pickerProps} {...handlers} is24Hour firstDayOfWeek={MONDAY} />;
}

function SheetPicker({ title, pickerProps, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { DateTimePicker } = useServices();
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

/** The platform's picker for a `yyyy-MM-dd` value (`mode="date"`) or an `HH:mm` one (`mode="time"`). */
export function NativePicker({ mode, title, value, minDate, maxDate, onSelect, onDismiss }) {
  const Picker = Platform.OS === 'android' ? DialogPicker : SheetPicker;
  const pickerProps = {
    mode,
    value: parseValue(mode, value),
    minimumDate: minDate ? parseValue('date', minDate) : undefined,
    maximumDate: maxDate ? parseValue('date', maxDate) : undefined,
    timeZoneName: PICKER_TIME_ZONE,
    testID: 'date-time-picker',
  };

  function confirmDate(date) {
    onDismiss();
    onSelect(formatValue(mode, date));
  }

  return (
    <Picker title={title} pickerProps={pickerProps} onConfirm={confirmDate} onDismiss={onDismiss} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
