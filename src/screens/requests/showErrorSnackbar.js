import { getErrorMessage } from '../../hooks';
import { showSnackbar } from '../../stores/snackbarStore';

export function showErrorSnackbar(error) {
  showSnackbar(getErrorMessage(error));
}
