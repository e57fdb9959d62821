import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';

import type { Colors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { type DayTotal, minutesWorked } from '../week-hours';

const HEIGHT = 40;
/** A bar takes this share of its day's width. */
const BAR_SHARE = 0.7;
/** Keeps a few minutes on a Monday from looking like a full day. */
const LEAST_SCALE_MINUTES = 4 * 60;
/** A day without time keeps a stub, this share of the chart's height. */
const STUB_SHARE = 0.05;

export function WeekBars({ totals }: { totals: DayTotal[] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dayWidth = width / totals.length;
  const gap = dayWidth * (1 - BAR_SHARE);
  const scale = Math.max(LEAST_SCALE_MINUTES, ...totals.map(minutesWorked));

  return (
    <View
      style={styles.bars}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      aria-hidden
    >
      <BarChart
        stackData={totals.map((total) => toBar(total, scale, colors))}
        maxValue={scale}
        width={width}
        height={HEIGHT}
        barWidth={dayWidth - gap}
        spacing={gap}
        // The chart applies this twice.
        initialSpacing={gap / 4}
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

const styles = StyleSheet.create({ bars: { height: HEIGHT, pointerEvents: 'none' } });
