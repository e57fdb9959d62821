import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from '@/components/layout/Section';
import { FirstPull } from '@/features/sync/components/FirstPull';
import { comingReminders } from '@/services/calendar/reminders';
import { useAccount } from '@/services/session/useAccount';

import { AccessNotice } from './AccessNotice';
import { EventGroup } from './EventGroup';
import { useEvents } from '../hooks/useEvents';

/** What needs the person, whichever day is in view. */
export function CalendarNotices(): ReactNode {
  const { records, userId } = useAccount();
  const held = useStore(records.editable.event.store);
  // They may have been set on another phone, so that this one was never asked.
  const hasReminders = comingReminders([...held.values()], userId).length > 0;
  const undecided = useEvents((_event, local) => local.setback !== null);
  return (
    <>
      <FirstPull />
      {hasReminders && <AccessNotice to="reminders" />}
      {undecided.length > 0 && (
        <Section title="Needs your decision">
          <EventGroup events={undecided} />
        </Section>
      )}
    </>
  );
}
