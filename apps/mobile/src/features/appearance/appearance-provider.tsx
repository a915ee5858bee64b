import { noop } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { usePreferences } from '@/application/preferences-store';
import { AppearanceContext } from '@/shared/theme/appearance-context';

import {
  MOOD_PACK_SETTING,
  THEME_SETTING,
  useEffectiveOption,
  useJournalFont,
} from './appearance-choices';
import { useLoadedFont } from './journal-fonts';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const colourMode = usePreferences((preferences) => preferences.colourMode);
  const systemScheme = useColorScheme();
  const isDark = (colourMode === 'system' ? systemScheme : colourMode) === 'dark';
  const colours = useEffectiveOption(THEME_SETTING)[isDark ? 'dark' : 'light'];
  const journalFont = useLoadedFont(useJournalFont());
  const moodPack = useEffectiveOption(MOOD_PACK_SETTING);

  useEffect(() => {
    // System pickers and the keyboard follow this override. Browsers have none.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(colourMode === 'system' ? 'unspecified' : colourMode);
  }, [colourMode]);

  useEffect(() => {
    // The native root view is visible behind screen transitions and the keyboard.
    if (Platform.OS !== 'web') setBackgroundColorAsync(colours.background).catch(noop);
  }, [colours]);

  const appearance = useMemo(
    () => ({ isDark, colours, journalFont, moodPack }),
    [isDark, colours, journalFont, moodPack],
  );

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}
