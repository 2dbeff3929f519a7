export interface CrashReporter {
  /** Does not use `this`, so it can be passed to `catch`. */
  reportError: (error: unknown) => void;
}
