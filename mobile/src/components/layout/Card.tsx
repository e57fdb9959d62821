import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

interface Props {
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  /** As tall as its neighbours in a `Grid`. */
  fill?: boolean;
  children: ReactNode;
}

export function Card({ flush, fill, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, fill && styles.fill]}>{children}</View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { gap: space.small, padding: space.edge },
  fill: { flexGrow: 1 },
}));
