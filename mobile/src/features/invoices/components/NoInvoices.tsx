import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';

import type { StatusFilter } from './InvoiceFilter';

const WORDS: Record<NonNullable<StatusFilter>, { title: string; message: string }> = {
  draft: { title: 'No drafts', message: 'An invoice waits here until you finalize it.' },
  unpaid: { title: 'Nothing is due', message: 'A final invoice shows here until it is paid.' },
  paid: { title: 'No paid invoices', message: 'Open a final invoice to record its payment.' },
  void: { title: 'No void invoices', message: 'A voided invoice stays here, with its number.' },
  excess: { title: 'Nothing to return', message: 'No invoice holds money that is not owed.' },
};

export function NoInvoices({ status }: { status: StatusFilter }): ReactNode {
  if (status) return <EmptyState icon="document-text-outline" tone="quiet" {...WORDS[status]} />;
  return (
    <EmptyState
      icon="document-text-outline"
      title="No invoices yet"
      message="Log time or expenses on a case, then bill them here."
    >
      <Button label="New invoice" icon="add" onPress={() => router.navigate('/invoice-builder')} />
    </EmptyState>
  );
}
