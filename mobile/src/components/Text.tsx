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
  /** Inside larger text, which Android would clip to this one's line height. */
  inline?: boolean;
}

// Large system text doubles the body, and adds no more points than that to a large figure.
const MOST_POINTS_ADDED = 16;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  underlined,
  inline,
  ...props
}: Props): ReactNode {
  const { colors, typography } = useTheme();
  // iOS shrinks fitted text to 4 points if rounding leaves its box lower than a set line height.
  const hasLineHeight = !inline && !props.adjustsFontSizeToFit;
  const style: TextStyle = {
    ...typography[variant],
    lineHeight: hasLineHeight ? typography[variant].lineHeight : undefined,
    flexShrink: 1,
    color: colors[color],
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
    textDecorationLine: underlined ? 'underline' : undefined,
  };
  const mostScale = Math.min(2, 1 + MOST_POINTS_ADDED / typography[variant].fontSize);
  return <NativeText maxFontSizeMultiplier={mostScale} style={style} {...props} />;
}
