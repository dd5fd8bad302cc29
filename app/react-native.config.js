/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

// Prebuild writes this file only in a build with Firebase (see withCrashlyticsPlist.js). Without
// it, the symbol upload phase of Crashlytics would fail the iOS build.
const hasFirebasePlist = existsSync(path.join(__dirname, 'ios', 'GoogleService-Info.plist'));

module.exports = {
  dependencies: hasFirebasePlist
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
