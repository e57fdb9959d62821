import type { ClientOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { agendaKind } from '../agenda-kind';
import { describeWork } from '../describe-work';
import { FateSection } from './FateSection';

const CONTACT = {
  icon: 'person-outline',
  title: 'Their contact details',
  subtitle: 'And their access to the portal',
} as const;

const WHOLE_CLIENT = {
  icon: 'person-outline',
  title: 'The whole client',
  subtitle: 'Name, contact details, cases and portal access. There are no billing records to keep.',
} as const;

export function ClientFate({ outlook }: { outlook: ClientOutlook }): ReactNode {
  const { counts, keepsRecords } = outlook;
  const agenda = agendaKind(counts, 'On their cases');
  return (
    <>
      <FateSection
        fate="erased"
        kinds={[
          ...(keepsRecords ? [CONTACT] : [WHOLE_CLIENT, agenda]),
          {
            icon: 'chatbubbles-outline',
            title: formatCount(counts.messages, 'message'),
            subtitle: 'To and from the firm',
            count: counts.messages,
          },
        ]}
      />
      {keepsRecords && (
        <FateSection
          fate="kept"
          kinds={[
            {
              icon: 'briefcase-outline',
              title: 'Their name and cases',
              subtitle: describeWork(counts),
            },
            agenda,
            {
              icon: 'document-text-outline',
              title: formatCount(counts.invoices, 'invoice'),
              subtitle: 'Unchanged, as billing records must be',
              count: counts.invoices,
            },
          ]}
        />
      )}
    </>
  );
}
