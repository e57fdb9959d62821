import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { Text } from '../Text';

interface Props {
  title: string;
  /** A full heading, as on Home, in place of small capitals. */
  prominent?: boolean;
  /** A total or a `TextButton`, at the far end of the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, prominent, aside, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={Boolean(children) && styles.section}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text
            variant={prominent ? 'heading' : 'overline'}
            color={prominent ? 'text' : 'quiet'}
            role="heading"
          >
            {title}
          </Text>
        </View>
        {aside}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  // The heading is as tall as a touch target, so it brings most of the gap above it.
  section: { marginTop: -space.small },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
    minHeight: size.touch,
    marginBottom: -space.tiny,
  },
  title: { flexShrink: 1, paddingVertical: 10 },
  content: { gap: space.medium },
}));
