import './src/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeHost } from './src/components';
import { RootErrorBoundary } from './src/components/account/RootErrorBoundary';
import { setAppDependencies, type AppDependencies } from './src/config/appDependencies';
import { useAppStartup } from './src/hooks/useAppStartup';
import { useAuthState } from './src/hooks/useAuthState';
import { useNativeTheme } from './src/hooks/useNativeTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SignedInApp } from './src/navigation/SignedInApp';
import { queryClient } from './src/services/queryClient';
import { usePalette } from './src/theme';

/** Returns the root component of an app that runs on `dependencies`. */
export function createApp(dependencies: AppDependencies): ComponentType {
  setAppDependencies(dependencies);
  dependencies.crashLogger.startReporting();
  void SplashScreen.preventAutoHideAsync();

  function handleRenderError(error: unknown): void {
    SplashScreen.hide();
    dependencies.crashLogger.recordError(error);
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <RootErrorBoundary onError={handleRenderError}>
              <AppRoot />
            </RootErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function AppRoot(): ReactElement | null {
  const isReady = useAppStartup();
  const user = useAuthState().credentials?.user;
  const { scheme } = usePalette();
  useNativeTheme();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {user ? <SignedInApp key={user.id} user={user} /> : <RootNavigator role={null} />}
      <NoticeHost />
    </QueryClientProvider>
  );
}
