import { isPaused, type RunningTimer } from '@feenote/domain/timer';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Grid } from '@/components/layout/Grid';
import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { TimerDigits } from './TimerDigits';
import { useTimerActions } from '../hooks/useTimerActions';

/** The elapsed time in large figures, over the buttons that pause and stop it. */
export function TimerDial({ timer }: { timer: RunningTimer }): ReactNode {
  const { dayOfWeek } = useFormats();
  const { pause, resume } = useTimerActions();
  const today = useToday();
  const paused = isPaused(timer);

  function stop(): void {
    pause();
    router.replace('/timer-form');
  }

  return (
    <Card>
      <Column gap="large">
        <Column gap="small" align="center">
          <Badge label={paused ? 'Paused' : 'Running'} tone={paused ? 'quiet' : 'good'} />
          <TimerDigits timer={timer} variant="display" color={paused ? 'quiet' : 'text'} />
          <Text variant="detail" color="quiet" align="center">
            Started {timer.date === today ? 'today' : dayOfWeek(timer.date)}
          </Text>
        </Column>
        <Grid minWidth={120}>
          <Button
            variant="secondary"
            icon={paused ? 'play' : 'pause'}
            label={paused ? 'Resume' : 'Pause'}
            onPress={paused ? resume : pause}
          />
          <Button icon="stop" label="Stop" onPress={stop} />
        </Grid>
      </Column>
    </Card>
  );
}
