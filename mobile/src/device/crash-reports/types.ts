export interface CrashReports {
  /** Does nothing without a key, and never throws. */
  start: (apiKey: string | undefined) => void;
  identify: (userId: string | undefined) => void;
}
