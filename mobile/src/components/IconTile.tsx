import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 40, round }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.3),
        backgroundColor: colors.tint[tone],
      }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
