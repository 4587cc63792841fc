import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { hideSnackbar } from '../../stores/snackbarStore';

/** Dismisses the keyboard and the snackbar when an overlay opens, because both would cover it. */
export function useOverlayOpening(isOverlayVisible) {
  useEffect(() => {
    if (!isOverlayVisible) return;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    hideSnackbar();
  }, [isOverlayVisible]);
}
