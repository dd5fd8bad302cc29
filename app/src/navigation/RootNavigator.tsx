import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@reagentry/domain';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette, type Palette } from '../theme';
import { signedOutScreens } from './areas/accountRoutes';
import { adminScreens } from './areas/adminRoutes';
import { filesScreens } from './areas/filesRoutes';
import { inventoryScreens } from './areas/inventoryRoutes';
import { productScreens } from './areas/productRoutes';
import { scanningScreens } from './areas/scanningRoutes';
import { sdsScreens } from './areas/sdsRoutes';
import { sessionScreens } from './areas/sessionRoutes';
import type { RouteName, StackParamList } from './routes';
import type { ScreenRegistry } from './screenRegistry';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export const navigationRef = createNavigationContainerRef<StackParamList>();

// The first entry is the initial route.
const signedInScreens: Partial<ScreenRegistry<RouteName>> = {
  Tabs: { component: TabNavigator },
  ...sessionScreens,
  ...scanningScreens,
  ...productScreens,
  ...inventoryScreens,
  ...sdsScreens,
  ...filesScreens,
  ...adminScreens,
};

function toNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.background, card: palette.background },
  };
}

/** Registers the routes that `role` may open. A null `role` means that nobody is signed in. */
export function RootNavigator({ role }: { role: Role | null }): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const screens = Object.entries(role ? signedInScreens : signedOutScreens).filter(
    ([name]) => role === 'admin' || !name.startsWith('Admin'),
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={toNavigationTheme(palette)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {screens.map(([name, { component, options }]) => (
          // `ScreenRegistry` has already checked each component against its route's params.
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
