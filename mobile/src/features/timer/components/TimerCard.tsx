import { isPaused, type RunningTimer } from '@feenote/domain/timer';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { joinDetails, shorten } from '@/components/join-details';
import { Row } from '@/components/layout/Row';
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

const LONGEST_CLIENT_NAME = 20;
const DIGITS_WIDTH = 140;

export function TimerCard({ timer, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { pause, resume } = useTimerActions();
  const matter = useTimerCase(timer);
  const caseName =
    matter && joinDetails(shorten(matter.clientName, LONGEST_CLIENT_NAME), matter.title);
  const paused = isPaused(timer);

  function stop(): void {
    pause();
    onOpen('/timer-form');
  }

  return (
    <View style={[styles.card, paused && styles.paused]}>
      <Touchable
        style={[styles.reading, { flexBasis: DIGITS_WIDTH * fontScale }]}
        accessibilityHint="Opens the timer"
        onPress={() => onOpen('/timer')}
      >
        <Text variant="detail" color="onAccent" numberOfLines={2}>
          {joinDetails(paused && 'Paused', caseName ?? 'No case yet')}
        </Text>
        <TimerDigits timer={timer} variant="hero" color="onAccent" />
      </Touchable>
      <Row>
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
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.small,
    padding: space.edge,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  paused: { backgroundColor: colors.quiet },
  reading: { flexGrow: 1, flexShrink: 1 },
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
