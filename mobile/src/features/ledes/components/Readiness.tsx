import type { Invoice } from '@feenote/domain/api/invoices';
import { hasGaps, type LedesGaps } from '@feenote/domain/api/ledes';
import { formatCount } from '@feenote/domain/formats';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useExportInvoice } from '@/features/invoices/hooks/useExportInvoice';

export function Readiness({ invoice, found }: { invoice: Invoice; found: LedesGaps }): ReactNode {
  const exportInvoice = useExportInvoice(invoice);
  if (hasGaps(found)) {
    return <Notice tone="caution" title="Not ready for LEDES" message={whatIsLeft(found)} />;
  }

  const isDraft = invoice.status === 'draft';
  return (
    <>
      <Notice
        tone="good"
        icon="checkmark-circle-outline"
        title="Nothing is missing"
        message={
          isDraft
            ? 'Finalize this draft to export its LEDES file.'
            : 'The file is ready for the client’s e-billing system.'
        }
      />
      {!isDraft && (
        <Button label="Export LEDES" icon="share-outline" onPress={() => exportInvoice('ledes')} />
      )}
    </>
  );
}

function whatIsLeft({ gaps, missing }: LedesGaps): string {
  const parts = compact([
    gaps.length > 0 && formatCount(gaps.length, 'detail'),
    missing.length > 0 && `a code for ${formatCount(missing.length, 'line')}`,
  ]);
  return `Add ${parts.join(' and ')} below. PDF and Word work as they are.`;
}
