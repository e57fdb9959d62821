import type { Day } from '@feenote/domain/days';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { useRoom } from '@/components/layout/useRoom';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useFormats } from '@/services/useFormats';
import { themedStyles } from '@/theme/theme';

import { hoursOnDay } from '../event-words';
import { useCaseOf } from '../hooks/useCaseOf';
import { useLogTime } from '../hooks/useLogTime';
import type { ShownEvent } from '../shown-events';
import { EventRow } from './EventRow';

const HOURS_WIDTH = 60;
const LARGEST_SCALE = 1.3;
const ROOM_FOR_WORDS = 360;

interface Props {
  event: ShownEvent;
  day: Day;
  today: Day;
}

/** An event under the heading of one of its days. */
export function DayEventRow({ event, day, today }: Props): ReactNode {
  const subtitle = compact([useCaseOf(event)?.title, event.location]);
  const logTime = useLogTime(event.local);
  const isWorkToLog = !event.allDay && day === event.firstDay && day <= today;
  // An unsent event needs the room for its badge.
  const offersLogTime = logTime !== null && isWorkToLog && !event.local.change;

  return (
    <Row gap="none">
      <Column flex={1}>
        <EventRow
          event={event}
          leading={<Hours event={event} day={day} />}
          subtitle={subtitle}
          chevron={!offersLogTime}
        />
      </Column>
      {offersLogTime && <LogTimeButton onPress={logTime} />}
    </Row>
  );
}

function LogTimeButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const hasRoom = useRoom() >= ROOM_FOR_WORDS;

  return (
    <View style={styles.action}>
      {hasRoom ? (
        <TextButton label="Log time" onPress={onPress} />
      ) : (
        <IconButton icon="time-outline" label="Log time" onPress={onPress} />
      )}
    </View>
  );
}

function Hours({ event, day }: Omit<Props, 'today'>): ReactNode {
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ minWidth: HOURS_WIDTH * Math.min(fontScale, LARGEST_SCALE) }}>
      <Text variant="label" color="quiet" tabular maxFontSizeMultiplier={LARGEST_SCALE}>
        {hoursOnDay(event, day, formats).join('\n')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  // Beside the row rather than in it, where a screen reader would not reach it.
  action: { marginLeft: -space.small, paddingRight: space.edge },
}));
