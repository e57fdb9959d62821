import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Badge, type BadgeProps } from '../Badge';
import { Text } from '../Text';

/** What a `ListRow` shows at its far end: a sum in bold, a quiet value, and a badge. */
export interface Figures {
  amount?: string | null;
  value?: string | null;
  badge?: BadgeProps | null;
}

const CHARACTER_WIDTH = 9;

/** An estimate, since measuring would draw each row twice. */
export function widthOfFigures({ amount, value, badge }: Figures): number {
  const lengths = [amount, value, badge?.label].map((text) => text?.length ?? 0);
  return Math.max(...lengths) * CHARACTER_WIDTH;
}

export function RowFigures({
  figures,
  isBelow,
}: {
  figures: Figures;
  isBelow?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { amount, value, badge } = figures;
  if (!amount && !value && !badge) return null;

  return (
    <View style={isBelow ? styles.below : styles.beside}>
      {Boolean(amount) && (
        <Text variant="strong" tabular>
          {amount}
        </Text>
      )}
      {Boolean(value) && (
        <Text
          variant={amount ? 'caption' : 'detail'}
          color="quiet"
          align={isBelow ? undefined : 'right'}
        >
          {value}
        </Text>
      )}
      {badge && <Badge {...badge} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  beside: { alignItems: 'flex-end', gap: 3, maxWidth: '55%' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 3,
    columnGap: space.small,
  },
}));
