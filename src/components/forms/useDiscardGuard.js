import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useRef } from 'react';

import { requestConfirmation } from '../../stores/confirmationStore';

/** Resolves to whether the user agrees to lose unsaved input. */
export function confirmDiscard() {
  return requestConfirmation({
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('forms.discard'),
    cancelLabel: t('forms.keepEditing'),
    isDestructive: true,
    requiresNetwork: false,
  });
}

/**
 * Asks before the screen is removed while `isDirty`. Returns `disableGuard`, to call after a
 * successful save and before navigating away.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
