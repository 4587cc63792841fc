import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the `target` of a notification. */
export function useOpenTarget() {
  const navigation = useNavigation();
  // The stack holds the tabs once, at its root. Every other target opens on top.
  return useCallback(
    ({ name, params }) => navigation.navigate(name, params, { pop: name === 'Tabs' }),
    [navigation],
  );
}
