import '@expo/metro-runtime';
import './coveredScreens.css';
import { createApp } from '@reagentry/app/App';
import { createAxiosApiClient } from '@reagentry/app/src/adapters/axiosApiClient';
import { registerRootComponent } from 'expo';
import { noopCrashLogger } from '../stand-ins/app/noopCrashLogger';
import { installBarcodeDetector } from './barcodeDetector';
import { BrowserPdfView } from './BrowserPdfView';
import { browserTokenStore } from './browserTokenStore';

const CAMERA_INSTRUCTIONS =
  'Select the icon to the left of the address bar, allow the camera, then reload this page.';

installBarcodeDetector();

registerRootComponent(
  createApp({
    apiClient: createAxiosApiClient(process.env.EXPO_PUBLIC_API_URL || window.location.origin),
    tokenStore: browserTokenStore,
    crashLogger: noopCrashLogger,
    PdfView: BrowserPdfView,
    openSettings: async () => window.alert(CAMERA_INSTRUCTIONS),
  }),
);
