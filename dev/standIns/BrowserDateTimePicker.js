const INPUT_STYLE = { alignSelf: 'center', padding: 12, font: '20px Roboto, sans-serif' };

function formatValue(mode, date) {
  return mode === 'date' ? date?.toISOString().slice(0, 10) : date?.toISOString().slice(11, 16);
}

/** The browser's own input in place of the native picker. The app runs its pickers in UTC. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  themeVariant,
  onValueChange,
  testID,
}) {
  return (
    <input
      type={mode}
      data-testid={testID}
      defaultValue={formatValue(mode, value)}
      min={formatValue(mode, minimumDate)}
      max={formatValue(mode, maximumDate)}
      onChange={(event) =>
        event.target.valueAsDate && onValueChange(event, event.target.valueAsDate)
      }
      style={{ ...INPUT_STYLE, colorScheme: themeVariant }}
    />
  );
}
