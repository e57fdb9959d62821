import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import type { TextColor } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';

interface Props extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Digits of equal width, for money and time. */
  tabular?: boolean;
  underlined?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  underlined,
  ...props
}: Props): ReactNode {
  const { colors, typography } = useTheme();
  const style: TextStyle = {
    ...typography[variant],
    flexShrink: 1,
    color: colors[color],
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
    textDecorationLine: underlined ? 'underline' : undefined,
  };
  return <NativeText maxFontSizeMultiplier={2} style={style} {...props} />;
}
