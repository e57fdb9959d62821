import type { Day } from '@feenote/domain/days';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import type { EntrySummary } from '@/features/entries/entry-summary';
import { useFormats } from '@/services/useFormats';

import { totalOfDay, totalsOfWeek } from '../week-hours';
import { WeekChart } from './WeekChart';

export function TodayCard({ week, today }: { week: EntrySummary[]; today: Day }): ReactNode {
  const { hours } = useFormats();
  const { billableMinutes, otherMinutes } = totalOfDay(week, today);
  return (
    <Card>
      <Row>
        <Column gap="none" flex={1}>
          <Text variant="label" color="quiet">
            Today
          </Text>
          <Text variant="title">
            {hours(billableMinutes)}{' '}
            <Text variant="detail" color="quiet">
              billable
            </Text>
          </Text>
          <Text variant="detail" color="quiet">
            {hours(otherMinutes)} non-billable
          </Text>
        </Column>
        <WeekChart totals={totalsOfWeek(week, today)} today={today} />
      </Row>
    </Card>
  );
}
