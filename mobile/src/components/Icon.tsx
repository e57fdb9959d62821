import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { TextColor } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: TextColor;
  size?: number;
}

export function Icon({ name, color = 'quiet', size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
