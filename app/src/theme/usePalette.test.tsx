import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { updatePreferences, usePreferencesStore } from '../stores/preferencesStore';
import { usePalette } from './usePalette';

beforeEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  updatePreferences({ theme: 'system' });
});

it('follows the system scheme by default', () => {
  expect(renderHook(usePalette).result.current.scheme).toBe('dark');
});

it('prefers the stored override to the system scheme', async () => {
  await AsyncStorage.setItem('preferences', JSON.stringify({ state: { theme: 'light' } }));

  await usePreferencesStore.persist.rehydrate();

  expect(renderHook(usePalette).result.current.scheme).toBe('light');
});

it('finishes hydration when the stored preferences are corrupt', async () => {
  usePreferencesStore.setState({ isHydrated: false });
  await AsyncStorage.setItem('preferences', '{');

  await usePreferencesStore.persist.rehydrate();

  expect(usePreferencesStore.getState()).toMatchObject({ isHydrated: true, theme: 'system' });
});
