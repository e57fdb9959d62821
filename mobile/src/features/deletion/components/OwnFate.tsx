import type { OwnOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { useIsAdmin } from '@/services/session/useAccount';

import { agendaKind } from '../agenda-kind';
import { describeWork } from '../describe-work';
import { FateSection } from './FateSection';

export function OwnFate({ counts }: Pick<OwnOutlook, 'counts'>): ReactNode {
  const isAdmin = useIsAdmin();
  const entryCount = counts.timeEntries + counts.expenses;
  return (
    <>
      <FateSection
        fate="erased"
        kinds={[
          {
            icon: 'person-outline',
            title: 'Your name, e-mail and password',
            subtitle: 'And every link that was mailed to you',
          },
          agendaKind(counts, 'Yours, with no case'),
          {
            icon: 'phone-portrait-outline',
            title: 'Feenote’s data on your phones',
            subtitle: 'When each next connects. Copies in a phone’s own calendar stay.',
          },
        ]}
      />
      <FateSection
        fate="kept"
        kinds={[
          {
            icon: 'time-outline',
            title: describeWork(counts),
            subtitle: 'Without your name',
            count: entryCount,
          },
          {
            icon: 'document-text-outline',
            // A timekeeper is not told the number of invoices.
            title: isAdmin ? formatCount(counts.invoices, 'issued invoice') : 'Issued invoices',
            subtitle: 'Unchanged, as billing records must be',
            count: isAdmin ? counts.invoices : entryCount,
          },
          {
            icon: 'chatbubbles-outline',
            title: `${formatCount(counts.messages, 'message')} to clients`,
            subtitle: 'Without your name',
            count: counts.messages,
          },
        ]}
      />
    </>
  );
}
