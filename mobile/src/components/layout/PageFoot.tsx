import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePageStyles } from './page-styles';

/** Keeps the main button of a screen inside the tabs in sight, under what scrolls. */
export function PageFoot({ children }: { children: ReactNode }): ReactNode {
  const styles = usePageStyles();
  return <View style={[styles.margins, styles.gapAbove]}>{children}</View>;
}
