import type { Day } from '@feenote/domain/days';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { EntrySummary } from '@/features/entries/entry-summary';
import { useFormats } from '@/services/useFormats';

import { type DayTotal, totalOfDay, totalsOfWeek } from '../week-hours';
import { WeekChart } from './WeekChart';

export function TodayCard({ week, today }: { week: EntrySummary[]; today: Day }): ReactNode {
  return (
    <Touchable
      accessibilityHint="Opens the timesheet"
      onPress={() => router.navigate('/timesheet')}
    >
      <Card>
        <Row wrap align="stretch">
          <TodaysHours total={totalOfDay(week, today)} />
          <WeekChart totals={totalsOfWeek(week, today)} today={today} />
        </Row>
      </Card>
    </Touchable>
  );
}

function TodaysHours({ total }: { total: DayTotal }): ReactNode {
  const { hours } = useFormats();
  return (
    <View style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Text variant="label" color="quiet">
        Today
      </Text>
      <Text variant="title">
        {hours(total.billableMinutes)}{' '}
        <Text variant="detail" color="quiet" inline>
          billable
        </Text>
      </Text>
      <Text variant="detail" color="quiet">
        {hours(total.otherMinutes)} non-billable
      </Text>
    </View>
  );
}
