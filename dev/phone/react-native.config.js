// The development build uses the no-op crash logger. If Crashlytics were linked, its iOS build
// phase would fail without GoogleService-Info.plist.
const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': UNLINKED,
    '@react-native-firebase/crashlytics': UNLINKED,
  },
};
