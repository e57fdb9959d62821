import type { Accounting } from '@feenote/domain/api/accounting';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { Fact } from '@/components/layout/Fact';
import { LastSync } from '@/features/integrations/components/LastSync';
import { useFormats } from '@/services/useFormats';

interface Props {
  lastSyncAt: string | null;
  accounting: Accounting;
}

export function SyncFacts({ lastSyncAt, accounting }: Props): ReactNode {
  const { syncedCount, waitingCount, failedCount, nextAttemptAt } = accounting;
  const { dayAndTime } = useFormats();
  return (
    <Column gap="tiny">
      <LastSync at={lastSyncAt} />
      <Fact label="In your books" value={records(syncedCount)} />
      <Fact label="Waiting" value={records(waitingCount)} />
      {failedCount > 0 && <Fact label="Failed" value={records(failedCount)} />}
      {nextAttemptAt !== null && <Fact label="Next try" value={dayAndTime(nextAttemptAt)} />}
    </Column>
  );
}

function records(count: number): string {
  return count === 0 ? 'None' : formatCount(count, 'record');
}
