import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { type Space, useTheme } from '@/theme/theme';

interface Props {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
  children: ReactNode;
}

export function Row({ gap = 'small', align = 'center', spread, wrap, children }: Props): ReactNode {
  const { space } = useTheme();
  const style: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: spread ? 'space-between' : 'flex-start',
    gap: space[gap],
  };
  return <View style={style}>{children}</View>;
}
