import type { ExpoConfig } from 'expo/config';
import { createExpoConfig } from './expoConfig.js';

const API_URL = process.env.API_URL;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

if (!API_URL?.startsWith('https://')) {
  throw new Error("Set API_URL to the server's https address, such as https://lab.example.org");
}
if (Boolean(GOOGLE_SERVICES_JSON) !== Boolean(GOOGLE_SERVICES_PLIST)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
}

// The Firebase plugins fail prebuild without the two service files.
const firebasePlugins = GOOGLE_SERVICES_JSON
  ? [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      './withCrashlyticsPlist.js',
    ]
  : [];

const sharedConfig = createExpoConfig('./assets');

const config: ExpoConfig = {
  ...sharedConfig,
  ios: {
    ...sharedConfig.ios,
    bundleIdentifier: 'app.reagentry',
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      NSLocalNetworkUsageDescription:
        "Reagentry connects to your organization's server, which may be on this network.",
      // App Store Connect requires this key, because react-native-blob-util links the Photos API.
      NSPhotoLibraryUsageDescription: 'Reagentry reads only the files that you choose to upload.',
    },
  },
  android: {
    ...sharedConfig.android,
    package: 'app.reagentry',
    googleServicesFile: GOOGLE_SERVICES_JSON,
  },
  plugins: [
    ...(sharedConfig.plugins ?? []),
    [
      'expo-build-properties',
      // Firebase's Swift packages require dynamic frameworks.
      { android: { usesCleartextTraffic: false }, ios: { useFrameworks: 'dynamic' } },
    ],
    ...firebasePlugins,
  ],
  extra: { apiUrl: API_URL },
};

export default config;
