import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useTheme } from '@/theme/theme';

/** A whole screen that says what went wrong, and offers the way out. */
export function DeadEnd(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
      <EmptyState {...props} />
    </View>
  );
}
