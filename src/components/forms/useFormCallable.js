import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useCallable } from '../../hooks/useCallable';
import { getErrorMessage } from '../../i18n/errors';
import { showSnackbar } from '../../stores/snackbarStore';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Connects a screen's form to a callable. Success shows `getSuccessMessage(input)` and closes the
 * screen. A refusal that has a `fieldName` shows beside that field; any other is returned as `error`.
 */
export function useFormCallable(functionName, { control, setError }, getSuccessMessage) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const disableGuard = useDiscardGuard(isDirty);
  const { mutate, isPending, error } = useCallable(functionName, {
    onSuccess: (_result, input) => showSnackbar(getSuccessMessage(input)),
    onError(refusal) {
      const { fieldName } = refusal.details;
      if (fieldName)
        setError(fieldName, { message: getErrorMessage(refusal) }, { shouldFocus: true });
    },
  });

  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  return {
    // A callback passed to `mutate` does not run once the screen has unmounted.
    mutate: (input) => mutate(input, { onSuccess: closeScreen }),
    isPending,
    error: error?.details.fieldName ? null : error,
  };
}
