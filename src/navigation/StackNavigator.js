import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '../components';
import { getNavigationTheme } from '../constants/theme';

const Stack = createStackNavigator();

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
    <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)} linking={linking}>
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
