import { totalMinutes } from '@feenote/domain/billing/duration';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';

import { useTodaysTime } from '../hooks/useTodaysTime';

export function TodayCard(): ReactNode {
  const { hours } = useFormats();
  const [billable, nonBillable] = partition(useTodaysTime(), (entry) => entry.billable);
  return (
    <Card>
      <Column gap="none">
        <Text variant="label" color="quiet">
          Today
        </Text>
        <Text variant="title">
          {hours(totalMinutes(billable))}{' '}
          <Text variant="detail" color="quiet">
            billable
          </Text>
        </Text>
        <Text variant="detail" color="quiet">
          {hours(totalMinutes(nonBillable))} non-billable
        </Text>
      </Column>
    </Card>
  );
}
