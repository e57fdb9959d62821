import type { Day } from '@feenote/domain/days';
import type { Formats } from '@feenote/domain/formats';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';
import { themedStyles } from '@/theme/theme';

import { type DayTotal, minutesWorked } from '../week-hours';
import { WeekBars } from './WeekBars';

export function WeekChart({ totals, today }: { totals: DayTotal[]; today: Day }): ReactNode {
  const styles = useStyles();
  const formats = useFormats();

  return (
    <View style={styles.chart} role="img" aria-label={inWords(totals, formats)} accessible>
      <Text variant="label" color="quiet" align="center" aria-hidden>
        {formats.hours(sumBy(totals, minutesWorked))} this week
      </Text>
      <WeekBars totals={totals} />
      <View style={styles.days} aria-hidden>
        {totals.map(({ day }) => (
          <View key={day} style={styles.day}>
            <Text
              variant={day === today ? 'badge' : 'label'}
              color={day === today ? 'accent' : 'quiet'}
              maxFontSizeMultiplier={1.4}
            >
              {formats.dayInitial(day)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function inWords(totals: DayTotal[], { dayOfWeek, hours }: Formats): string {
  const days = totals.map((total) => {
    const time = `${hours(total.billableMinutes)} billable, ${hours(total.otherMinutes)} non-billable`;
    return `${dayOfWeek(total.day)}: ${minutesWorked(total) > 0 ? time : 'no time'}.`;
  });
  return ['This week.', ...days].join(' ');
}

const useStyles = themedStyles(({ space }) => ({
  chart: { flexGrow: 1, flexBasis: 104, gap: space.tiny },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
}));
