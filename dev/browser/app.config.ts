import { createExpoConfig } from '@reagentry/app/expoConfig.js';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  ...createExpoConfig('../../app/assets'),
  platforms: ['web'],
  web: { output: 'single', favicon: '../../app/assets/favicon.png' },
  plugins: [],
};

export default config;
