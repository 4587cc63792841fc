import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { loadAppearance, useAppearanceStore } from '../../stores/appearanceStore';

export function ThemeProvider({ children }) {
  const { storage, setColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    loadAppearance(storage).catch((error) => console.warn('Loading the appearance failed', error));
  }, [storage]);

  // Native dialogs and the share sheet do not read Paper's theme.
  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [setColorScheme, appearance]);

  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
