import type { ClientOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { agendaKind } from '../agenda-kind';
import { describeWork } from '../describe-work';
import { type DataKind, FateSection } from './FateSection';

const CONTACT: DataKind = {
  icon: 'person-outline',
  title: 'Their contact details',
  subtitle: 'And their access to the portal',
};

const WHOLE_CLIENT: DataKind = {
  icon: 'person-outline',
  title: 'The whole client',
  subtitle: 'Name, contact details, cases and portal access. There are no billing records to keep.',
};

export function ClientFate({ outlook }: { outlook: ClientOutlook }): ReactNode {
  const { counts, keepsRecords } = outlook;
  const agenda = agendaKind(counts, 'On their cases');
  const messages: DataKind = {
    icon: 'chatbubbles-outline',
    title: formatCount(counts.messages, 'message'),
    subtitle: 'To and from the firm',
    count: counts.messages,
  };
  if (!keepsRecords) return <FateSection fate="erased" kinds={[WHOLE_CLIENT, agenda, messages]} />;

  const kept: DataKind[] = [
    { icon: 'briefcase-outline', title: 'Their name and cases', subtitle: describeWork(counts) },
    agenda,
    {
      icon: 'document-text-outline',
      title: formatCount(counts.invoices, 'invoice'),
      subtitle: 'Unchanged, as billing records must be',
      count: counts.invoices,
    },
  ];
  return (
    <>
      <FateSection fate="erased" kinds={[CONTACT, messages]} />
      <FateSection fate="kept" kinds={kept} />
    </>
  );
}
