import { totalMinutes } from '@feenote/domain/billing/duration';
import type { ReactNode } from 'react';

import { GroupSlice } from '@/components/layout/GroupSlice';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { MyEntryRow } from '@/features/entries/components/MyEntryRow';
import { totalOfEntries } from '@/features/entries/entry-summary';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import type { TimesheetRow } from '../timesheet-rows';

export function TimesheetItem({ row }: { row: TimesheetRow }): ReactNode {
  if (row.type === 'heading') return <Heading {...row} />;
  return (
    <GroupSlice index={row.index} count={row.count}>
      <MyEntryRow entry={row.entry} />
    </GroupSlice>
  );
}

function Heading({ day, entries }: TimesheetRow & { type: 'heading' }): ReactNode {
  const { hours, money, namedDay } = useFormats();
  const today = useToday();
  if (!day) return <Section title="Needs your decision" />;

  const minutes = totalMinutes(entries);
  const total = minutes > 0 ? hours(minutes) : money(totalOfEntries(entries));
  return (
    <Section
      title={namedDay(day, today)}
      aside={
        <Text variant="label" color="quiet" tabular>
          {total}
        </Text>
      }
    />
  );
}
