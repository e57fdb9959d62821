import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { EntryRow } from '@/features/entries/components/EntryRow';
import type { EntrySummary } from '@/features/entries/entry-summary';
import { useEntryDetails } from '@/features/entries/hooks/useEntryDetails';

const TILES = {
  timeEntry: <IconTile icon="time-outline" />,
  expense: <IconTile icon="receipt-outline" tone="quiet" />,
};

export function UnbilledRow({ entry }: { entry: EntrySummary }): ReactNode {
  const detailsOf = useEntryDetails();
  return <EntryRow entry={entry} leading={TILES[entry.local.kind]} subtitle={detailsOf(entry)} />;
}
