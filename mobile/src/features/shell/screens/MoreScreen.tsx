import type { ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import { Header } from '@/components/layout/Header';
import { LinkRow } from '@/components/layout/LinkRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { MessagesLink } from '@/features/messages/components/MessagesLink';
import { useIsAdmin } from '@/services/session/useAccount';

/** The screens that this person's role may see, but that have no tab of their own. */
export function MoreScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <Screen>
      <Header title="More" />
      <ScrollPage>
        <Group>
          {isAdmin && <LinkRow icon="briefcase-outline" title="Cases" href="/cases" />}
          <LinkRow icon="time-outline" title="Timesheet" href="/timesheet" />
          {isAdmin && <LinkRow icon="calendar-outline" title="Calendar" href="/calendar" />}
          <LinkRow icon="checkbox-outline" title="Tasks" href="/tasks" />
          {isAdmin && <LinkRow icon="cash-outline" title="Payments" href="/payments" />}
          {isAdmin && <MessagesLink />}
          <LinkRow icon="pulse-outline" title="Activity" href="/activity" />
        </Group>
        <Group>
          <LinkRow icon="settings-outline" tone="quiet" title="Settings" href="/settings" />
        </Group>
      </ScrollPage>
    </Screen>
  );
}
