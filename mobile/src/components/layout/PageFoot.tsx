import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { usePageStyles } from './page-styles';

/** Keeps the main button of a screen inside the tabs in sight, under what scrolls. */
export function PageFoot({ children }: { children: ReactNode }): ReactNode {
  const page = usePageStyles();
  const styles = useStyles();
  return <View style={[page.margins, page.gapAbove, styles.foot]}>{children}</View>;
}

const useStyles = themedStyles(({ colors, space }) => ({
  foot: { paddingBottom: space.large, borderTopWidth: 1, borderColor: colors.border },
}));
