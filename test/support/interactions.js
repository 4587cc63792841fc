import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findText, waitForScreen } from './screenQueries';

function findControl(element) {
  if (!element) return null;
  const { onClick, onPress, onResponderRelease } = element.props;
  const isControl = typeof element.type === 'string' && (onClick || onPress || onResponderRelease);
  return isControl ? element : findControl(element.parent);
}

function isEnabled({ props }) {
  return !(props.accessibilityState?.disabled || props['aria-disabled']);
}

/**
 * Waits for an enabled control with the accessibility label or text `name`, and presses it.
 * @param {string | RegExp} name
 * @param {object} [options]
 * @param {number} [options.index] Which match to press. The default is the last, which is on top.
 * @param {object} [options.scope] The result of `within`.
 */
export async function pressControl(name, { index = -1, scope = screen } = {}) {
  const control = await waitForScreen(`an enabled control named ${name}`, () => {
    const labelledControls = scope.queryAllByLabelText(name).map(findControl).filter(Boolean);
    const controls =
      labelledControls.length > 0
        ? labelledControls
        : scope.queryAllByText(name).map(findControl).filter(Boolean);
    const match = controls.at(index);
    return match && isEnabled(match) && match;
  });
  // fireEventAsync would wait for the handler, which may itself be waiting for a confirmation.
  await act(async () => {
    fireEvent.press(control, { nativeEvent: {}, persist() {}, preventDefault() {} });
  });
}

/** Replaces the text of the input with the accessibility label. */
export async function typeText(label, text) {
  const input = await waitForScreen(`an input labelled ${label}`, () =>
    screen
      .queryAllByLabelText(label)
      .findLast(({ type, props }) => type === 'TextInput' && props.editable !== false),
  );
  await fireEventAsync.changeText(input, text);
  return input;
}

async function pickValue(label, date) {
  await pressControl(label);
  const picker = await waitForScreen('the picker', () =>
    screen.queryByTestId('date-time-picker', { includeHiddenElements: true }),
  );
  await fireEventAsync(picker, 'valueChange', {}, date);
  // Android's picker is a dialog with its own button.
  if (Platform.OS !== 'android') await pressControl('Done');
}

/** Opens the date field with the label and picks `date`, a `yyyy-MM-dd` string. */
export function pickDate(label, date) {
  return pickValue(label, new Date(`${date}T12:00:00Z`));
}

/** Opens the time field with the label and picks `time`, an `HH:mm` string. */
export function pickTime(label, time) {
  return pickValue(label, new Date(`2000-01-01T${time}:00Z`));
}

/** Opens the date range field, and presses the calendar days with the labels. */
export async function pickDateRange(...dayLabels) {
  await pressControl('Dates');
  for (const dayLabel of dayLabels) await pressControl(dayLabel);
  await pressControl('Done');
}

/** Presses Sign out on the Settings screen, and confirms. */
export async function signOutFromSettings() {
  await pressControl('Sign out');
  await findText('Sign out?');
  await pressControl('Sign out');
}
