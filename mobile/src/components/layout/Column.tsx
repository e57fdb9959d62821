import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { type Space, useTheme } from '@/theme/theme';

interface Props {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Its share of the room in a `Row`. */
  flex?: number;
  children: ReactNode;
}

export function Column({ gap = 'medium', align, flex, children }: Props): ReactNode {
  const { space } = useTheme();
  return <View style={{ gap: space[gap], alignItems: align, flex }}>{children}</View>;
}
