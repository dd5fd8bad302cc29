import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { restoreCredentials } from '../services/authState';
import { startConnectivityMonitor } from '../services/connectivityMonitor';
import { startTokenRevocation } from '../services/tokenRevocation';
import { useThemeReady } from '../theme';

/** Starts the app-wide listeners, and returns true once the first screen can be rendered. */
export function useAppStartup(): boolean {
  const isThemeReady = useThemeReady();
  const [areCredentialsRestored, setAreCredentialsRestored] = useState(false);

  useEffect(() => {
    void restoreCredentials().then(() => setAreCredentialsRestored(true));
  }, []);

  useEffect(() => startConnectivityMonitor(), []);

  useEffect(() => startTokenRevocation(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isThemeReady && areCredentialsRestored;
}
