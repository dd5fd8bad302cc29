import { createExpoConfig } from '@reagentry/app/expoConfig.js';
import type { ExpoConfig } from 'expo/config';

const sharedConfig = createExpoConfig('../../app/assets');

// Debug builds allow plain http on the local network, which is how the dev server is reached.
const config: ExpoConfig = {
  ...sharedConfig,
  name: 'Reagentry Dev',
  slug: 'reagentry-dev',
  ios: { ...sharedConfig.ios, bundleIdentifier: 'app.reagentry.dev' },
  android: { ...sharedConfig.android, package: 'app.reagentry.dev' },
};

export default config;
