import type { InvoiceInBooks } from '@feenote/domain/api/accounting';
import type { Invoice } from '@feenote/domain/api/invoices';
import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Group } from '@/components/layout/Group';
import { LinkRow } from '@/components/layout/LinkRow';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { InvoiceBooksRow } from '@/features/accounting/components/InvoiceBooksRow';
import { SendingRow } from '@/features/sending/components/SendingRow';
import { useFormats } from '@/services/useFormats';

interface Props {
  invoice: Invoice;
  books: InvoiceInBooks | undefined;
}

export function InvoiceDetails({ invoice, books }: Props): ReactNode {
  const { day, period } = useFormats();
  return (
    <Section title="Details">
      <Group>
        <LinkRow
          icon="list-outline"
          tone="quiet"
          title={formatCount(invoice.lines.length, 'line')}
          subtitle={period(invoice.periodStart, invoice.periodEnd)}
          href={`/invoices/${invoice.id}/lines`}
        />
        {invoice.sendings.map((sending) => (
          <SendingRow key={sending.id} sending={sending} />
        ))}
        <LinkRow
          icon="briefcase-outline"
          tone="quiet"
          title={invoice.caseTitle}
          subtitle="Case"
          href={`/cases/${invoice.caseId}`}
        />
        <LinkRow
          icon="person-outline"
          tone="quiet"
          title={invoice.clientName}
          subtitle="Client"
          href={`/clients/${invoice.clientId}`}
        />
        {books?.provider && (
          <InvoiceBooksRow invoice={invoice} provider={books.provider} state={books.state} />
        )}
      </Group>
      <Card>
        {invoice.issueDate !== null && <Fact label="Issued" value={day(invoice.issueDate)} />}
        <Fact label="Due" value={day(invoice.dueDate)} />
        {invoice.notes !== '' && <Text variant="detail">{invoice.notes}</Text>}
      </Card>
    </Section>
  );
}
