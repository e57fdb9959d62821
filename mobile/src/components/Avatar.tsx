import { initialsOf } from '@feenote/domain/initials';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.avatar} aria-hidden>
      <Text variant="strong" color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    backgroundColor: colors.tint.accent,
  },
}));
