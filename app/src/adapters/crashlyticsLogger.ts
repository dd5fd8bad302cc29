import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashLogger } from '../services/crashLogger';
import { redactError } from '../utils/redactError';

/** False in a build made without the Firebase service files. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

export const crashlyticsLogger: CrashLogger = {
  startReporting() {
    if (!isFirebaseConfigured()) return;

    // The first `getCrashlytics` call installs a global handler that uploads `error.message`, then
    // passes the error on to React Native, whose native crash quotes it again. Wrapping that
    // handler redacts both. The library's rejection tracker hooks only the `promise` polyfill,
    // which Hermes does not use.
    getCrashlytics();
    const reportError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
  },

  recordError(error) {
    if (isFirebaseConfigured()) recordError(getCrashlytics(), redactError(error));
  },
};
