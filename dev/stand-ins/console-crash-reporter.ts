import type { CrashReporter } from '@weft/domain';

let isEnabled = false;

export const consoleCrashReporter: CrashReporter = {
  setEnabled(nextIsEnabled) {
    isEnabled = nextIsEnabled;
  },
  reportError(error) {
    if (isEnabled) console.warn('Crash report:', error);
  },
};
