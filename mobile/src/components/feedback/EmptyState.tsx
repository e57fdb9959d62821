import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/theme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column } from '../layout/Column';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Column gap="tiny">
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text variant="detail" color="quiet" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  state: {
    alignItems: 'center',
    gap: space.edge,
    paddingHorizontal: space.large,
    paddingVertical: space.huge,
  },
}));
