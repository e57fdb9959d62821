import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';

import type { Theme } from '@/theme/theme';

/** Keeps the navigators' own grounds, seen during transitions, in the app's colors. */
export function navigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.bar,
      text: colors.text,
      border: colors.border,
      notification: colors.bad,
    },
  };
}
