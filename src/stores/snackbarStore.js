import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null, sequenceNumber: 0 }));

/** Shows `message` in place of the current snackbar. `action` is `{ label, onPress }`. */
export function showSnackbar(message, action) {
  useSnackbarStore.setState(({ sequenceNumber }) => ({
    snackbar: { message, action },
    sequenceNumber: sequenceNumber + 1,
  }));
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
