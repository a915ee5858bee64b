import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { devicePrivacyModule } from '../../../modules/device-privacy';

/** Before Android 13, requiresOnDeviceRecognition is only a hint to a networked recognizer. */
const MIN_ANDROID_API_LEVEL = 33;

interface OnDeviceLocale {
  languageTag: string;
  isInstalled: boolean;
}

/** Returns the tags of the device's language, those of its region first. */
function filterDeviceLanguage(languageTags: readonly string[]): string[] {
  const [{ languageCode, regionCode }] = getLocales();
  const isDeviceRegion = (tag: string) => Number(tag.endsWith(`-${regionCode}`));
  return languageTags
    .filter((tag) => tag.split('-')[0] === languageCode)
    .sort((first, second) => isDeviceRegion(second) - isDeviceRegion(first));
}

/** Returns a locale of the device's language that is confirmed to be recognized on the device. */
export async function findOnDeviceLocale(): Promise<OnDeviceLocale | null> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null;
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});

  if (Platform.OS === 'android') {
    const [languageTag] = [installedLocales, locales].flatMap(filterDeviceLanguage);
    return languageTag
      ? { languageTag, isInstalled: installedLocales.includes(languageTag) }
      : null;
  }
  // On iOS, installedLocales also lists the locales that only Apple's servers recognize.
  for (const languageTag of filterDeviceLanguage(locales)) {
    if (await devicePrivacyModule?.supportsOnDeviceRecognition(languageTag))
      return { languageTag, isInstalled: true };
  }
  return null;
}
