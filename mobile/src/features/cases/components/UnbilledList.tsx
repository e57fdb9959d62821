import type { Case, CaseBasics } from '@feenote/domain/api/cases';
import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Loading } from '@/components/feedback/Loading';
import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { LongGroup } from '@/components/layout/LongGroup';
import { EntryRow } from '@/features/entries/components/EntryRow';
import { useEntryDetails } from '@/features/entries/hooks/useEntryDetails';
import { useFormats } from '@/services/useFormats';

import type { UnbilledEntries } from '../hooks/useUnbilledEntries';
import { hasBilling } from '../queries';

interface Props {
  matter: Case | CaseBasics;
  unbilled: UnbilledEntries;
}

const TILES = {
  timeEntry: <IconTile icon="time-outline" />,
  expense: <IconTile icon="receipt-outline" tone="quiet" />,
};

export function UnbilledList({ matter, unbilled: { entries, status } }: Props): ReactNode {
  const { money } = useFormats();
  const detailsOf = useEntryDetails();
  const flatFee = hasBilling(matter) ? matter.unbilled.flatFee : null;
  const isEmpty = entries.length === 0 && flatFee === null;

  return (
    <>
      {flatFee !== null && (
        <Group>
          <ListRow
            leading={<IconTile icon="pricetag-outline" />}
            title="Flat fee"
            subtitle="Not invoiced yet"
            amount={money(flatFee)}
          />
        </Group>
      )}
      {entries.length > 0 && (
        <LongGroup
          items={entries}
          renderItem={(entry) => (
            <EntryRow entry={entry} leading={TILES[entry.local.kind]} subtitle={detailsOf(entry)} />
          )}
        />
      )}
      {status === 'loading' && <Loading />}
      {status === 'phoneOnly' && (
        <EmptyNote>Connect to see work that is not on this phone.</EmptyNote>
      )}
      {status === 'complete' && isEmpty && (
        <EmptyNote>There is no unbilled work on this case.</EmptyNote>
      )}
    </>
  );
}
