import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useIsFirstScreen } from './useIsFirstScreen';
import { useRoom } from './useRoom';

interface Props {
  title: string;
  action?: ReactNode;
  /** A form closes, where other screens go back. */
  closes?: boolean;
  /** For a screen that may have none behind it. */
  onLeave?: () => void;
}

// With less room, a centered title would run into the action.
const ROOM_TO_CENTER = 280;

/** A large title on a tab's first screen, and a bar with the way back on the others. */
export function Header({ title, action, closes, onLeave }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFirstScreen = useIsFirstScreen();
  const isCramped = useRoom() < ROOM_TO_CENTER;

  if (isFirstScreen && !closes) {
    return (
      <View style={[styles.bar, styles.tall]}>
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {action}
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <IconButton
          icon={closes ? 'close' : 'chevron-back'}
          label={closes ? 'Close' : 'Back'}
          onPress={onLeave ?? (() => navigation.goBack())}
        />
      </View>
      <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <View style={[styles.end, isCramped && styles.fitted]}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.small,
    minHeight: 52,
    paddingHorizontal: space.edge,
  },
  tall: { minHeight: 64 },
  start: { flexGrow: 1, flexBasis: size.touch, alignItems: 'flex-start' },
  end: { flexGrow: 1, flexBasis: size.touch, alignItems: 'flex-end' },
  fitted: { flexBasis: 'auto', minWidth: size.touch },
}));
