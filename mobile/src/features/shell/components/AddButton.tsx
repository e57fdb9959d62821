import { isPaused } from '@feenote/domain/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTimer } from '@/features/timer/hooks/useTimer';
import { themedStyles } from '@/theme/theme';

/** Carries a stopwatch while the timer runs, so that it is not forgotten on the other tabs. */
export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const timer = useTimer();
  const isTiming = timer !== null && !isPaused(timer);

  return (
    <Touchable
      style={styles.button}
      aria-label="Add"
      aria-valuetext={isTiming ? 'Timer running' : undefined}
      onPress={onPress}
    >
      <Icon name="add" color="onAccent" size={28} />
      {isTiming && (
        <View style={styles.stopwatch}>
          <Icon name="stopwatch" color="onAccent" size={14} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    marginTop: -space.edge,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px -2px ${colors.scrim}`,
  },
  stopwatch: {
    position: 'absolute',
    top: -space.tiny,
    right: -space.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.bar,
    borderRadius: radius.round,
    backgroundColor: colors.good,
  },
}));
