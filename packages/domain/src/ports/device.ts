export type Unsubscribe = () => void;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Nothing is reported until this is called with true. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}
