import type { DeletionOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { agendaKind } from '../agenda-kind';
import { describeWork } from '../describe-work';
import { FateSection } from './FateSection';

export function FirmFate({ counts }: Pick<DeletionOutlook, 'counts'>): ReactNode {
  return (
    <FateSection
      fate="erased"
      kinds={[
        {
          icon: 'people-outline',
          title: 'Every account, client and case',
          subtitle: 'With the client portal and the integrations',
        },
        {
          icon: 'time-outline',
          title: describeWork(counts),
          subtitle: 'With their receipts',
          count: counts.timeEntries + counts.expenses,
        },
        agendaKind(counts, 'Those on cases, and all private ones too'),
        {
          icon: 'document-text-outline',
          title: formatCount(counts.invoices, 'invoice'),
          subtitle: 'With their payments',
          count: counts.invoices,
        },
        {
          icon: 'chatbubbles-outline',
          title: formatCount(counts.messages, 'message'),
          subtitle: 'To and from clients',
          count: counts.messages,
        },
      ]}
    />
  );
}
