import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';

import { COLORS, type Colors, type Scheme } from './colors';
import { TYPOGRAPHY } from './typography';

const TOKENS = {
  typography: TYPOGRAPHY,
  space: { none: 0, tiny: 4, small: 8, medium: 12, edge: 16, large: 24, huge: 40 },
  radius: { inner: 9, control: 12, card: 16, sheet: 24, round: 999 },
  size: { touch: 44, control: 48 },
};

export type Space = keyof typeof TOKENS.space;
export type Theme = typeof TOKENS & { scheme: Scheme; colors: Colors };

export const THEMES: Record<Scheme, Theme> = {
  light: { ...TOKENS, scheme: 'light', colors: COLORS.light },
  dark: { ...TOKENS, scheme: 'dark', colors: COLORS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a component's styles once for each theme, and returns the hook that reads them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: build(THEMES.light), dark: build(THEMES.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
