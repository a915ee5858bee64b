import { DEFAULT_THEME } from '@weft/tokens';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { usePreferences } from '@/application/preferences-store';
import { AppearanceContext, DEFAULT_APPEARANCE } from '@/shared/theme/appearance-context';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const colourMode = usePreferences((preferences) => preferences.colourMode);
  const systemScheme = useColorScheme();
  const isDark = (colourMode === 'system' ? systemScheme : colourMode) === 'dark';

  useEffect(() => {
    // System pickers and the keyboard follow this override. Browsers have none.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(colourMode === 'system' ? 'unspecified' : colourMode);
  }, [colourMode]);

  const appearance = useMemo(
    () => ({ ...DEFAULT_APPEARANCE, isDark, colours: DEFAULT_THEME[isDark ? 'dark' : 'light'] }),
    [isDark],
  );

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}
