import { screen } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS, waitUntil } from './waitUntil';

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts in document order, without icon glyphs. */
export function listVisibleTexts(scope = screen) {
  return scope.queryAllByText(/[\p{L}\p{N}]/u).map(getTextContent);
}

function describeScreen() {
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  return `Texts: ${listVisibleTexts().join(' | ')}\nLabels: ${labels.join(' | ')}`;
}

/** Resolves to the first truthy result of `getValue`. A timeout reports what is on screen. */
export async function waitForScreen(description, getValue) {
  try {
    return await waitUntil(getValue, WAIT_TIMEOUT_MS);
  } catch (error) {
    throw new Error(`Waiting for ${description}: ${error.message}\n${describeScreen()}`);
  }
}

/** Resolves to the first visible element with `text`, a string or a regular expression. */
export function findText(text) {
  return waitForScreen(`text ${text}`, () => screen.queryAllByText(text)[0]);
}

/** Resolves to the last visible element with the accessibility label. */
export function findLabel(label) {
  return waitForScreen(`label ${label}`, () => screen.queryAllByLabelText(label).at(-1));
}

export function waitForTextRemoval(text) {
  return waitForScreen(
    `the removal of text ${text}`,
    () => screen.queryAllByText(text).length === 0,
  );
}
