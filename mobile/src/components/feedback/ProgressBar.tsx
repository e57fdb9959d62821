import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

/** A share from 0 to 1. The text beside it says the same to a screen reader. */
export function ProgressBar({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.fill, { width: `${Math.min(share, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.tint.quiet },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.good },
}));
