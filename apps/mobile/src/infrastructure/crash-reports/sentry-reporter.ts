import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '@weft/domain';
import Constants from 'expo-constants';

import { scrubEvent } from './scrub-event';

/** Without a `dsn` the reporter never starts. */
export function createSentryReporter(
  options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
  let isRunning = false;

  function startClient() {
    Sentry.init({
      ...options,
      release: `weft@${Constants.expoConfig?.version}`,
      // The native SDKs bypass beforeSend, add an installation id and store undelivered events.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      defaultIntegrations: false,
      integrations: [
        Sentry.reactNativeErrorHandlersIntegration(),
        Sentry.createReactNativeRewriteFrames(),
      ],
      beforeSend(event, hint) {
        hint.attachments = [];
        return isRunning ? scrubEvent(event) : null;
      },
    });
  }

  return {
    setEnabled(isEnabled) {
      if (!options.dsn || isEnabled === isRunning) return;
      isRunning = isEnabled;
      if (isEnabled) startClient();
      else void Sentry.close();
    },
    reportError(error) {
      if (isRunning) Sentry.captureException(error);
    },
  };
}
