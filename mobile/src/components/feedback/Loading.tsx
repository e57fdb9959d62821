import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/theme';

export function Loading(): ReactNode {
  const { colors, space } = useTheme();
  return (
    <ActivityIndicator color={colors.quiet} style={{ margin: space.huge }} aria-label="Loading" />
  );
}
