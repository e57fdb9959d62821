import { formatCount, formatStopwatch } from '@feenote/domain/formats';
import { elapsedSeconds, type RunningTimer } from '@feenote/domain/timer';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { useNow } from '@/services/useNow';
import type { TextColor } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

interface Props {
  timer: RunningTimer;
  variant: TextVariant;
  color: TextColor;
}

// A check once a second would drift, and skip a digit now and then.
const CHECK_EVERY_MS = 200;

/** The only part of the app that redraws as the timer ticks. */
export function TimerDigits({ timer, variant, color }: Props): ReactNode {
  const seconds = useNow((now) => elapsedSeconds(timer, now), CHECK_EVERY_MS);
  return (
    <Text
      variant={variant}
      color={color}
      role="timer"
      aria-label={inWords(seconds)}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatStopwatch(seconds)}
    </Text>
  );
}

/** Without the seconds, which would keep a screen reader talking. */
function inWords(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return `${formatCount(Math.floor(minutes / 60), 'hour')} ${formatCount(minutes % 60, 'minute')}`;
}
