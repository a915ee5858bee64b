/** Every value is #RRGGBB, so that an alpha channel can be appended. */
export interface Palette {
  background: string;
  surface: string;
  surfaceMuted: string;
  text: string;
  textSecondary: string;
  border: string;
  primary: string;
  primaryContainer: string;
  onPrimary: string;
  accent: string;
  accentContainer: string;
  accentText: string;
  error: string;
  errorContainer: string;
}

export type ColourToken = keyof Palette;

export interface Theme {
  id: string;
  name: string;
  light: Palette;
  dark: Palette;
}

/** The foreground on every mood colour, in both modes. */
export const ON_MOOD_COLOUR = '#1F2624';
export const BACKDROP_COLOUR = '#0A0F0E99';

export const DEFAULT_THEME: Theme = {
  id: 'fern',
  name: 'Fern',
  light: {
    background: '#F4F1E9',
    surface: '#FCFAF5',
    surfaceMuted: '#EBE7DC',
    text: '#1F2624',
    textSecondary: '#58635F',
    border: '#E1DDD0',
    primary: '#1B5A50',
    primaryContainer: '#DFECE6',
    onPrimary: '#FCFAF5',
    accent: '#D9A441',
    accentContainer: '#F5E9CB',
    accentText: '#755412',
    error: '#A33A2E',
    errorContainer: '#F7E3DE',
  },
  dark: {
    background: '#121817',
    surface: '#1B2321',
    surfaceMuted: '#25302D',
    text: '#EFF1EB',
    textSecondary: '#A3AFAA',
    border: '#2E3936',
    primary: '#7CCBB6',
    primaryContainer: '#1F3731',
    onPrimary: '#0E211C',
    accent: '#E3BA62',
    accentContainer: '#383120',
    accentText: '#E9C677',
    error: '#F2A398',
    errorContainer: '#3D2623',
  },
};

export const THEMES: readonly Theme[] = [DEFAULT_THEME];
