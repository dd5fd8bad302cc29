import type { CrashLogger } from '@reagentry/app/src/services/crashLogger';

export const noopCrashLogger: CrashLogger = {
  startReporting: () => undefined,
  recordError: () => undefined,
};
