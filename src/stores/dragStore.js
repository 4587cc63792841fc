import { create } from 'zustand';

/** `item` is the dragged `{ member, fromShift }`; `targetShiftId` is the card under the finger. */
export const useDragStore = create(() => ({ item: null, targetShiftId: null }));
