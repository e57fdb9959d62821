import type { Day } from '@feenote/domain/days';
import type { Formats } from '@feenote/domain/formats';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';

import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';
import type { Colors } from '@/theme/colors';
import { themedStyles, useTheme } from '@/theme/theme';

import { type DayTotal, minutesWorked } from '../week-hours';

const WIDTH = 126;
const HEIGHT = 48;
const GAP = 6;
/** Keeps a few minutes on a Monday from looking like a full day. */
const LEAST_SCALE_MINUTES = 4 * 60;
/** A day without time keeps a stub, this share of the chart's height. */
const STUB_SHARE = 0.05;

export function WeekChart({ totals, today }: { totals: DayTotal[]; today: Day }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useFormats();
  const scale = Math.max(LEAST_SCALE_MINUTES, ...totals.map(minutesWorked));

  return (
    <View style={styles.chart} role="img" aria-label={inWords(totals, formats)} accessible>
      <View style={styles.bars} aria-hidden>
        <BarChart
          stackData={totals.map((total) => toBar(total, scale, colors))}
          maxValue={scale}
          width={WIDTH}
          height={HEIGHT}
          barWidth={WIDTH / totals.length - GAP}
          spacing={GAP}
          // The chart applies this twice.
          initialSpacing={GAP / 4}
          endSpacing={0}
          stackBorderTopLeftRadius={4}
          stackBorderTopRightRadius={4}
          yAxisExtraHeight={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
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

function toBar(total: DayTotal, scale: number, colors: Colors): stackDataItem {
  const stub = { value: scale * STUB_SHARE, color: colors.border };
  const stacks = [
    { value: total.billableMinutes, color: colors.accent },
    { value: total.otherMinutes, color: colors.faint },
  ].filter((stack) => stack.value > 0);
  return { stacks: stacks.length > 0 ? stacks : [stub] };
}

function inWords(totals: DayTotal[], { dayOfWeek, hours }: Formats): string {
  const days = totals.map((total) => {
    const time = `${hours(total.billableMinutes)} billable, ${hours(total.otherMinutes)} non-billable`;
    return `${dayOfWeek(total.day)}: ${minutesWorked(total) > 0 ? time : 'no time'}.`;
  });
  return ['This week.', ...days].join(' ');
}

const useStyles = themedStyles(({ space }) => ({
  chart: { width: WIDTH, gap: space.tiny },
  bars: { height: HEIGHT, pointerEvents: 'none' },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
}));
