import { identity } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

/** Returns the array of the previous render for as long as `items` holds the same items. */
export function useStableArray(items) {
  const selectStableValue = useShallow(identity);
  return selectStableValue(items);
}
