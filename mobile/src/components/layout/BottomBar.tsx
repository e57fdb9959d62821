import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '@/theme/theme';

/** Holds a screen's main controls at its foot, clear of the home bar. */
export function BottomBar(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingBottom: insets.bottom + space.medium }]} {...props} />;
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: {
    gap: space.medium,
    paddingHorizontal: space.edge,
    paddingTop: space.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
