import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '../components';
import { getNavigationTheme } from '../constants/theme';
import { resolveConfirmation } from '../stores/confirmationStore';

const Stack = createStackNavigator();

// A confirmation renders outside the stack, so it would otherwise stay above the next screen.
function cancelConfirmation() {
  resolveConfirmation(false);
}

/** A stack of `routes` that opens on the first. `children` render beside it and can navigate. */
export function StackNavigator({ routes, navigationRef, linking, children }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      linking={linking}
      onStateChange={cancelConfirmation}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={screenOptions}>
          {routes.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
