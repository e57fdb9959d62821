import { localDay } from '@feenote/domain/days';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListStatus } from '@/components/feedback/ListStatus';
import { Loading } from '@/components/feedback/Loading';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionListPage } from '@/components/layout/SectionListPage';
import { useFormats } from '@/services/useFormats';
import { useToday } from '@/services/useNow';

import { ActivityRow } from '../components/ActivityRow';
import { useActivity } from '../queries';

const EMPTY = (
  <EmptyState
    icon="pulse-outline"
    title="No activity yet"
    message="Log some time or add a task, and it shows here."
  />
);

export function ActivityScreen(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const list = useActivity();
  const byDay = groupBy(list.items ?? [], ({ at }) => localDay(new Date(at)));
  const sections = Object.entries(byDay).map(([day, items]) => ({
    id: day,
    title: formats.namedDay(day, today),
    items,
  }));

  return (
    <Screen>
      <Header title="Activity" />
      <SectionListPage
        sections={sections}
        // The key keeps a row that the list reuses from staying busy for another item.
        renderRow={(item) => (
          <ActivityRow key={item.id} activity={item} when={formats.time(item.at)} />
        )}
        footer={<ListStatus list={list} empty={EMPTY} more={<Loading />} />}
        onEndReached={list.loadMore}
      />
    </Screen>
  );
}
