import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import type { EntrySummary } from '@/features/entries/entry-summary';
import { useFormats } from '@/services/useFormats';

export function UnpricedNotice({ ticked }: { ticked: EntrySummary[] }): ReactNode {
  const { money } = useFormats();
  // Time on a flat fee has no amount at all, so it is not counted.
  const unpriced = ticked.filter(({ local, amount }) => local.kind === 'timeEntry' && amount === 0);
  if (unpriced.length === 0) return null;
  return (
    <Notice
      tone="caution"
      title={`${formatCount(unpriced.length, 'time entry', 'time entries')} priced at ${money(0)}`}
      message="To charge for that time, set a rate on the case or the entry before you finalize."
    />
  );
}
