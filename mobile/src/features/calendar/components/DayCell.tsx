import { type Day, localNoon } from '@feenote/domain/days';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormats } from '@/services/useFormats';
import { themedStyles } from '@/theme/theme';

interface Props {
  day: Day;
  eventCount: number;
  isToday: boolean;
  isChosen: boolean;
  onChoose: (day: Day) => void;
}

export function DayCell({ day, eventCount, isToday, isChosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { dayOfWeek } = useFormats();
  const restingColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      style={styles.cell}
      aria-label={`${dayOfWeek(day)}, ${formatCount(eventCount, 'event')}`}
      aria-selected={isChosen}
      onPress={() => onChoose(day)}
    >
      <View style={[styles.disc, isToday && styles.today, isChosen && styles.filled]}>
        <Text
          variant={isChosen || isToday ? 'action' : 'body'}
          color={isChosen ? 'onAccent' : restingColor}
          maxFontSizeMultiplier={1.3}
          tabular
        >
          {localNoon(day).getDate()}
        </Text>
      </View>
      <View style={[styles.dot, eventCount > 0 && styles.filled]} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  cell: { alignItems: 'center', justifyContent: 'center', gap: 2, height: size.touch },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  dot: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.card },
  today: { backgroundColor: colors.tint.accent },
  filled: { backgroundColor: colors.accent },
}));
