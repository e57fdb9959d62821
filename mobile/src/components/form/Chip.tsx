import type { ReactNode } from 'react';

import { themedStyles } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A shortcut that fills in a field. */
export function Chip({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.chip} onPress={onPress} aria-label={label}>
      <Text variant="control">{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
