import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

interface Props {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's share of a `Group`, for lists that draw only the rows in sight. */
export function GroupSlice({ index, count, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  slice: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
