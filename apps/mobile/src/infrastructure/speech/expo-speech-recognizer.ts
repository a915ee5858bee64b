import {
  insertPhrase,
  type Recognition,
  type RecognitionListener,
  type SpeechRecognizer,
} from '@weft/domain';
import { clamp } from 'es-toolkit';
import { ExpoSpeechRecognitionModule as speechModule } from 'expo-speech-recognition';

import { findOnDeviceLocale } from './on-device-locale';

/** volumechange reports values from -2 to 10; those below 0 are inaudible. */
const MAX_VOLUME = 10;
const LEVEL_INTERVAL_MS = 100;
const NON_FAILURE_CODES = ['aborted', 'no-speech', 'speech-timeout'];

function startNativeRecognition(languageTag: string, listener: RecognitionListener): Recognition {
  let finalTranscript = '';
  let hasFailed = false;
  const removeListeners = () => subscriptions.forEach((subscription) => subscription.remove());
  const subscriptions: { remove(): void }[] = [
    // In continuous mode each result covers only the speech after the previous final result.
    speechModule.addListener('result', ({ results, isFinal }) => {
      const transcript = insertPhrase(
        finalTranscript,
        finalTranscript.length,
        results[0]?.transcript.trim() ?? '',
      );
      if (isFinal) finalTranscript = transcript;
      listener.onTranscript(transcript);
    }),
    speechModule.addListener('volumechange', ({ value }) =>
      listener.onLevel(clamp(value / MAX_VOLUME, 0, 1)),
    ),
    speechModule.addListener('error', ({ error }) => {
      hasFailed = !NON_FAILURE_CODES.includes(error);
    }),
    speechModule.addListener('end', () => {
      removeListeners();
      listener.onEnd(hasFailed);
    }),
  ];

  speechModule.start({
    lang: languageTag,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  return {
    stop: () => speechModule.stop(),
    abort() {
      removeListeners();
      speechModule.abort();
    },
  };
}

export const expoSpeechRecognizer: SpeechRecognizer = {
  async getAvailability() {
    const locale = await findOnDeviceLocale();
    if (!locale?.isInstalled) return locale ? 'languageMissing' : 'unsupported';
    return (await speechModule.getMicrophonePermissionsAsync()).status === 'denied'
      ? 'denied'
      : 'available';
  },
  async requestLanguageDownload() {
    const locale = await findOnDeviceLocale();
    if (locale)
      await speechModule.androidTriggerOfflineModelDownload({ locale: locale.languageTag });
  },
  async startRecognition(listener) {
    const locale = await findOnDeviceLocale();
    if (!locale?.isInstalled) return locale ? 'languageMissing' : 'unsupported';
    // The separate iOS speech permission only authorizes sending audio to Apple.
    const { granted } = await speechModule.requestMicrophonePermissionsAsync();
    return granted ? startNativeRecognition(locale.languageTag, listener) : 'denied';
  },
};
