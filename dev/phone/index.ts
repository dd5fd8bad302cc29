import { createApp } from '@reagentry/app/App';
import { createAxiosApiClient } from '@reagentry/app/src/adapters/axiosApiClient';
import { NativePdfView } from '@reagentry/app/src/adapters/NativePdfView';
import { secureTokenStore } from '@reagentry/app/src/adapters/secureTokenStore';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { noopCrashLogger } from '../stand-ins/app/noopCrashLogger';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start with `npm run dev:phone`.');

registerRootComponent(
  createApp({
    apiClient: createAxiosApiClient(apiUrl),
    tokenStore: secureTokenStore,
    crashLogger: noopCrashLogger,
    PdfView: NativePdfView,
    openSettings: () => Linking.openSettings(),
  }),
);
