import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** While the screen is focused and `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useBackButton(onBack, { isEnabled = true } = {}) {
  const { backButton } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    return backButton.subscribe(() => handleBack());
  }, [isActive, backButton]);
}
