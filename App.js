import './src/i18n';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ThemeProvider } from './src/components';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ConnectionProvider } from './src/providers/ConnectionProvider';
import { IdentityProvider } from './src/providers/IdentityProvider';
import { LaunchScreen } from './src/screens/auth/LaunchScreen';

/** `services` has the shape that `createDeviceServices` returns. `navigationRef` is optional. */
export function App({ services, navigationRef }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary>
                <ConnectionProvider>
                  <IdentityProvider fallback={<LaunchScreen />}>
                    <RootNavigator navigationRef={navigationRef} />
                  </IdentityProvider>
                </ConnectionProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
