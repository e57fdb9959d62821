import {
  BOOKS_NAMES,
  type BooksProviderId,
  type InvoiceInBooks,
} from '@feenote/domain/api/accounting';
import type { Invoice } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/Badge';
import { LinkRow } from '@/components/layout/LinkRow';

interface Props {
  invoice: Invoice;
  provider: BooksProviderId;
  state: InvoiceInBooks['state'];
}

const BADGES: Record<Props['state'], BadgeProps> = {
  left: { label: 'Not sent', tone: 'quiet' },
  waiting: { label: 'Waiting', tone: 'caution' },
  synced: { label: 'Synced', tone: 'good' },
  failed: { label: 'Not synced', tone: 'bad' },
};

export function InvoiceBooksRow({ invoice, provider, state }: Props): ReactNode {
  return (
    <LinkRow
      icon="sync-outline"
      tone="quiet"
      title={BOOKS_NAMES[provider]}
      subtitle={state === 'left' ? whyLeftOut(invoice) : whatIsSent(invoice)}
      badge={BADGES[state]}
      chevron={false}
      href="/settings/integrations"
    />
  );
}

function whyLeftOut({ status }: Invoice): string {
  if (status === 'draft') return 'Sent once it is final';
  return status === 'void' ? 'Void invoice' : 'Issued before the sync’s start date';
}

function whatIsSent({ status, payments }: Invoice): string {
  if (status === 'void') return 'Void invoice';
  const received = payments.filter(({ reversal }) => reversal === null);
  if (received.length === 0) return 'Invoice';
  return received.length === 1 ? 'Invoice and payment' : 'Invoice and payments';
}
