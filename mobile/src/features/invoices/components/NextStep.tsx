import type { Invoice } from '@feenote/domain/api/invoices';
import { isUnpaid } from '@feenote/domain/billing/invoice-state';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { PageFoot } from '@/components/layout/PageFoot';

import { useFinalize } from '../hooks/useFinalize';

export function NextStep({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, status, total } = invoice;
  const { ask, finalize } = useFinalize();
  if (status !== 'draft' && !isUnpaid(invoice)) return null;

  const pay = (): void => router.navigate({ pathname: '/payment-form', params: { invoiceId: id } });

  async function askAndFinalize(): Promise<void> {
    if (await ask(invoice)) await finalize(id, total);
  }

  return (
    <PageFoot>
      {status === 'draft' && <Button label="Finalize" onPress={askAndFinalize} />}
      {isUnpaid(invoice) && <Button label="Record payment" onPress={pay} />}
    </PageFoot>
  );
}
