// JavaScript, because Expo transpiles app.config.ts but not the modules that it imports.

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const ANDROID_STORAGE_LIMIT_MB = 200;
const LIGHT_BACKGROUND = '#F7F4EC';
const BRAND_COLOR = '#0B6470';
const CAMERA_PERMISSION_TEXT =
  'Reagentry uses the camera to read the barcodes and serial labels on containers. No pictures are kept.';

/**
 * Raises AsyncStorage's 6 MB limit, so that stored rosters cannot crowd out the scan queue.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    ),
  }));
}

/**
 * Returns the Expo configuration that every entry point shares.
 *
 * @param {string} assetDirectory The path of app/assets, relative to the entry's project root.
 * @returns {import('expo/config').ExpoConfig}
 */
function createExpoConfig(assetDirectory) {
  return withAndroidStorageLimit({
    name: 'Reagentry',
    slug: 'reagentry',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_BACKGROUND,
    icon: `${assetDirectory}/icon.png`,
    ios: { supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // A backup would copy inventory data off the device and restore an outdated scan queue.
      allowBackup: false,
      // Libraries request these for features that the app does not use.
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 180,
          backgroundColor: BRAND_COLOR,
        },
      ],
      'expo-font',
      'expo-localization',
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
    ],
  });
}

module.exports = { createExpoConfig };
