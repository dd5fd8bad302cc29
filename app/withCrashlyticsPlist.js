const { copyFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies `ios.googleServicesFile` to the iOS project's root. The symbol upload phase of
 * Crashlytics 26.4 reads it only there, and fails the build otherwise:
 * https://github.com/invertase/react-native-firebase/issues/9304
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withCrashlyticsPlist(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await copyFile(
        path.resolve(projectRoot, modConfig.ios.googleServicesFile),
        path.join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return modConfig;
    },
  ]);
}

module.exports = withCrashlyticsPlist;
