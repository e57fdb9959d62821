import type { Invoice } from '@feenote/domain/api/invoices';
import { isUnpaid } from '@feenote/domain/billing/invoice-state';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Grid } from '@/components/layout/Grid';

import { useFinalize } from '../hooks/useFinalize';
import { useSharePdf } from '../hooks/useSharePdf';

export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, caseId, status, total } = invoice;
  const sharePdf = useSharePdf(invoice);
  const { ask, finalize } = useFinalize();

  const edit = (): void =>
    router.navigate({ pathname: '/invoice-builder', params: { id, caseId } });
  const pay = (): void => router.navigate({ pathname: '/payment-form', params: { invoiceId: id } });

  async function askAndFinalize(): Promise<void> {
    if (await ask(invoice)) await finalize(id, total);
  }

  return (
    <>
      <Grid minWidth={160}>
        <Button label="Share PDF" icon="share-outline" variant="secondary" onPress={sharePdf} />
        {status === 'draft' && (
          <Button label="Edit" icon="create-outline" variant="secondary" onPress={edit} />
        )}
        {isUnpaid(invoice) && <Button label="Record payment" onPress={pay} />}
      </Grid>
      {status === 'draft' && <Button label="Finalize" onPress={askAndFinalize} />}
    </>
  );
}
