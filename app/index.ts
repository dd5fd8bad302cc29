import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { createApp } from './App';
import { createAxiosApiClient } from './src/adapters/axiosApiClient';
import { crashlyticsLogger } from './src/adapters/crashlyticsLogger';
import { NativePdfView } from './src/adapters/NativePdfView';
import { secureTokenStore } from './src/adapters/secureTokenStore';
import { getReleaseApiUrl } from './src/config/apiUrl';

registerRootComponent(
  createApp({
    apiClient: createAxiosApiClient(getReleaseApiUrl()),
    tokenStore: secureTokenStore,
    crashLogger: crashlyticsLogger,
    PdfView: NativePdfView,
    openSettings: () => Linking.openSettings(),
  }),
);
