import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import '../src/i18n';
import { setOnline } from '../src/services/connectivity';
import { queryClient } from '../src/services/queryClient';
import { dismissNotice } from '../src/stores/noticeStore';
import { cameraPermission } from './fakeCamera';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomBytes: randomBytes, randomUUID };
});
jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-audio', () => {
  const player = { duration: 0.1, seekTo: async () => undefined, play: jest.fn() };
  return { createAudioPlayer: () => player, setAudioModeAsync: async () => undefined };
});
// FlashList renders no rows without native layout measurements.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
// The timer of a throttled write would outlive its test, and keep a Jest worker from exiting.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const actual = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options: object) =>
      actual.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// Polling and queue sync update the app from timers, outside any `act` scope, so tests wait for
// results with `findBy` queries.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  queryClient
    .getMutationCache()
    .getAll()
    .forEach((mutation) => mutation.destroy());
  queryClient.clear();
  dismissNotice();
  setOnline(true);
  cameraPermission.granted = true;
  await AsyncStorage.clear();
});
