import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { navigationTheme } from '@/navigation/navigation-theme';
import type { Appearance } from '@/theme/colors';
import { ThemeContext, THEMES } from '@/theme/theme';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function Themed({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme(theme)}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
