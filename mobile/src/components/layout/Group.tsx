import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Card } from './Card';

/** Rows in one card, with a rule between them. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.ruled}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ruled: { borderTopWidth: 1, borderColor: colors.border },
}));
