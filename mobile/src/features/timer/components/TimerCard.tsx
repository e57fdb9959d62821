import { isPaused, type RunningTimer } from '@feenote/domain/timer';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { joinDetails } from '@/components/join-details';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { themedStyles } from '@/theme/theme';

import { TimerDigits } from './TimerDigits';
import { useTimerActions } from '../hooks/useTimerActions';
import { useTimerCase } from '../hooks/useTimerCase';

interface Props {
  timer: RunningTimer;
  onOpen: (screen: Href) => void;
}

export function TimerCard({ timer, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { pause, resume } = useTimerActions();
  const matter = useTimerCase(timer);
  const caseName = matter ? joinDetails(matter.clientName, matter.title) : 'No case yet';
  const paused = isPaused(timer);

  function stop(): void {
    pause();
    onOpen('/timer-form');
  }

  return (
    <View style={[styles.card, paused && styles.paused]}>
      <Touchable
        style={styles.reading}
        accessibilityHint="Opens the timer"
        onPress={() => onOpen('/timer')}
      >
        <Text variant="detail" color="onAccent" numberOfLines={2}>
          {joinDetails(paused && 'Paused', caseName)}
        </Text>
        <TimerDigits timer={timer} variant="hero" color="onAccent" />
      </Touchable>
      <Touchable
        style={styles.button}
        aria-label={paused ? 'Resume timer' : 'Pause timer'}
        onPress={paused ? resume : pause}
      >
        <Icon name={paused ? 'play' : 'pause'} color="onAccent" />
      </Touchable>
      <Touchable style={[styles.button, styles.filled]} aria-label="Stop timer" onPress={stop}>
        <Icon name="stop" color={paused ? 'quiet' : 'accent'} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    padding: space.edge,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  paused: { backgroundColor: colors.quiet },
  reading: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    backgroundColor: colors.veil,
  },
  filled: { backgroundColor: colors.onAccent },
}));
