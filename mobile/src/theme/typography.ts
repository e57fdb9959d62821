import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const regular = { fontFamily: 'Inter_400Regular' };
const medium = { fontFamily: 'Inter_500Medium' };
const semibold = { fontFamily: 'Inter_600SemiBold' };
const bold = { fontFamily: 'Inter_700Bold', letterSpacing: -0.5 };

export const TYPOGRAPHY = {
  display: { ...bold, fontSize: 52, lineHeight: 64 },
  hero: { ...bold, fontSize: 32, lineHeight: 40 },
  title: { ...bold, fontSize: 28, lineHeight: 34 },
  headline: { ...bold, fontSize: 22, lineHeight: 28 },
  heading: { ...semibold, fontSize: 17, lineHeight: 24 },
  action: { ...semibold, fontSize: 16, lineHeight: 22 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  strong: { ...semibold, fontSize: 15, lineHeight: 20 },
  detail: { ...regular, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  control: { ...semibold, fontSize: 13, lineHeight: 18 },
  label: { ...medium, fontSize: 12, lineHeight: 16 },
  badge: { ...semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    ...semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
