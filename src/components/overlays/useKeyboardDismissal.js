import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard when an overlay opens, so that typing cannot reach the screen behind it. */
export function useKeyboardDismissal(isOverlayVisible) {
  useEffect(() => {
    if (isOverlayVisible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOverlayVisible]);
}
