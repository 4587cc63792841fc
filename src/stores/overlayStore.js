import { without } from 'es-toolkit';
import { create } from 'zustand';

/** `overlayIds` lists the open sheets and dialogs, topmost last. */
export const useOverlayStore = create(() => ({ overlayIds: [] }));

/** Adds `overlayId` on top, and returns the function that removes it. */
export function registerOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: without(overlayIds, overlayId) }));
}
