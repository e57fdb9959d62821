import type { Case, CaseBasics } from '@feenote/domain/api/cases';
import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Loading } from '@/components/feedback/Loading';
import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

import type { UnbilledEntries } from '../hooks/useUnbilledEntries';
import { hasBilling } from '../queries';

interface Props {
  matter: Case | CaseBasics;
  unbilled: UnbilledEntries;
}

/** What stands above a case's unbilled entries: its flat fee, or why there are few or none. */
export function UnbilledStatus({ matter, unbilled: { entries, status } }: Props): ReactNode {
  const { money } = useFormats();
  const flatFee = hasBilling(matter) ? matter.unbilled.flatFee : null;
  const isEmpty = entries.length === 0 && flatFee === null;
  return (
    <>
      {status === 'phoneOnly' && (
        <EmptyNote>Connect to see work that is not on this phone.</EmptyNote>
      )}
      {status === 'loading' && isEmpty && <Loading />}
      {status === 'complete' && isEmpty && (
        <EmptyNote>There is no unbilled work on this case.</EmptyNote>
      )}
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
    </>
  );
}
