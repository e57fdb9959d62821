import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { themedStyles, useTheme } from '@/theme/theme';

import { useRoom } from './useRoom';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type Action, useAction } from '../useAction';

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  /** For work that goes on after `onPress` has ended. */
  busy?: boolean;
}

// With less room than this, a tile takes the width that its label needs.
const ROOM_FOR_EQUAL_TILES = 360;

/** A quick action. Several share a `Row`. */
export function ActionTile({ icon, label, onPress, busy }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { run, isRunning } = useAction(onPress);
  const isFitted = useRoom() < ROOM_FOR_EQUAL_TILES;
  const isBusy = busy ?? isRunning;
  return (
    <Touchable
      style={[styles.tile, !isFitted && styles.equal]}
      onPress={run}
      aria-label={label}
      aria-busy={isBusy}
    >
      {isBusy ? <ActivityIndicator color={colors.accent} /> : <Icon name={icon} color="accent" />}
      <Text variant="control" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.tiny,
    paddingHorizontal: space.tiny,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  equal: { flexBasis: 0 },
}));
