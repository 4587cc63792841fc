import { create } from 'zustand';

const NO_DRAG = { item: null, targetShiftId: null };

/** `item` is the dragged `{ member, fromShift }`; `targetShiftId` is the card under the finger. */
export const useDragStore = create(() => NO_DRAG);

export function clearDrag() {
  useDragStore.setState(NO_DRAG);
}
