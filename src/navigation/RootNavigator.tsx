import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { recordScreenView } from '../analytics/screenViews';
import { useIsReducedMotion } from '../hooks/useIsReducedMotion';
import { renderScreenLayout } from '../screens/staff/signIn/StaffSessionGate';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import type { RootStackParamList, RouteName } from './routes';
import { screens } from './screens';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

// ScreenMap has already checked each component against its route's parameters.
const screenEntries = Object.entries(screens) as [RouteName, ComponentType][];

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}) {
  const { colors, isDark } = useTheme();
  const isReducedMotion = useIsReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useNotificationTaps();

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        initialRouteName="Home"
        screenLayout={renderScreenLayout}
        screenListeners={({ route }) => ({
          focus: () => void recordScreenView(route.name),
        })}
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, including a drag on a map.
          fullScreenGestureEnabled: false,
          animation: isReducedMotion ? 'none' : 'default',
        }}
      >
        {screenEntries.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
