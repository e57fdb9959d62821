import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { syncBadge } from '@/features/sync/sync-badge';
import { useHandOverRecord } from '@/services/sync/useOpenedRecord';

import type { ShownEvent } from '../shown-events';
import { EventSetbackSheet } from './EventSetbackSheet';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'leading' | 'subtitle' | 'chevron'> {
  event: ShownEvent;
}

/** Opens the event, or the decision that it waits for. */
export function EventRow({ event: { id, title, local }, chevron, ...row }: Props): ReactNode {
  const handOver = useHandOverRecord();
  // An id rather than a flag, because a list reuses this row for other events.
  const [decidingId, setDecidingId] = useState<string | null>(null);
  const badge = syncBadge(local);

  function openForm(): void {
    handOver(local);
    router.navigate({ pathname: '/event-form', params: { id } });
  }

  return (
    <>
      <ListRow
        {...row}
        title={title}
        badge={badge}
        chevron={chevron && !badge}
        onPress={local.setback ? () => setDecidingId(id) : openForm}
      />
      {decidingId === id && (
        <EventSetbackSheet local={local} onEdit={openForm} onClose={() => setDecidingId(null)} />
      )}
    </>
  );
}
