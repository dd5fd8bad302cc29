export interface CrashLogger {
  /** Starts reporting uncaught errors. Called once, before the first render. */
  startReporting(): void;
  /** Reports a render error that reached the root error boundary. */
  recordError(error: unknown): void;
}
