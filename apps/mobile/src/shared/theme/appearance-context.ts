import { DEFAULT_MOOD_PACK, type MoodPack, THREAD_COLOURS } from '@weft/domain';
import { DEFAULT_THEME, fontFamilies, type Palette } from '@weft/tokens';
import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export interface Appearance {
  colours: Palette;
  isDark: boolean;
  /** `sizeScale` equalizes the apparent size of fonts with different x-heights. */
  journalFont: { family: string; sizeScale: number };
  moodPack: MoodPack;
}

export const DEFAULT_APPEARANCE: Appearance = {
  colours: DEFAULT_THEME.light,
  isDark: false,
  journalFont: { family: fontFamilies.serif, sizeScale: 1 },
  moodPack: DEFAULT_MOOD_PACK,
};

export const AppearanceContext = createContext(DEFAULT_APPEARANCE);

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}

/** Returns a hook for a style sheet that is created once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colours: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((colours: Palette) => StyleSheet.create<Styles>(buildStyles(colours)));
  return function useStyles() {
    return getStyles(useAppearance().colours);
  };
}

const CONTAINER_ALPHA = '24';

/** Returns the colours with which to draw a stored Thread.colour in the current mode. */
export function useThreadColours(storedColour: string): { foreground: string; container: string } {
  const { isDark } = useAppearance();
  const darkColour = THREAD_COLOURS.find(({ light }) => light === storedColour)?.dark;
  const foreground = (isDark && darkColour) || storedColour;
  return { foreground, container: foreground + CONTAINER_ALPHA };
}
