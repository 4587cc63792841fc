import { create } from 'zustand';

import { getErrorMessage } from '../i18n/errors';

export const useSnackbarStore = create(() => ({ snackbar: null, sequenceNumber: 0 }));

/** Shows `message` in place of the current snackbar. `action` is `{ label, onPress }`. */
export function showSnackbar(message, action) {
  useSnackbarStore.setState(({ sequenceNumber }) => ({
    snackbar: { message, action },
    sequenceNumber: sequenceNumber + 1,
  }));
}

export function showErrorSnackbar(error) {
  showSnackbar(getErrorMessage(error));
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
