import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const { colors, radius, space } = useTheme();
  return (
    <View
      style={{
        paddingHorizontal: space.small,
        paddingVertical: 3,
        borderRadius: radius.round,
        backgroundColor: colors.tint[tone],
      }}
    >
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
