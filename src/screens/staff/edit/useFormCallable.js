import { useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from '../../../components';
import { useCallable } from '../../../hooks';
import { getErrorMessage } from '../../../i18n/errors';
import { showSnackbar } from '../../../stores/snackbarStore';

/**
 * Connects a screen's form to a callable. Success closes the screen. A refusal that has a
 * `fieldName` shows beside that field; any other is returned as `error`.
 */
export function useFormCallable(functionName, { formState, setError }) {
  const navigation = useNavigation();
  const disableGuard = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useCallable(functionName);

  function submitForm(input, successMessage) {
    mutate(input, {
      onSuccess() {
        showSnackbar(successMessage);
        disableGuard();
        navigation.goBack();
      },
      onError(refusal) {
        const { fieldName } = refusal.details;
        if (fieldName)
          setError(fieldName, { message: getErrorMessage(refusal) }, { shouldFocus: true });
      },
    });
  }

  return { submitForm, isPending, error: error?.details.fieldName ? null : error };
}
