import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';
import { useInvoice } from '@/features/invoices/queries';

import { PaymentForm } from '../components/PaymentForm';
import { UnpaidInvoices } from '../components/UnpaidInvoices';

export function PaymentFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ invoiceId?: string }>();
  const [invoiceId, setInvoiceId] = useState(params.invoiceId);
  return (
    <FormScreen title="Record payment">
      {invoiceId ? <PayInvoice id={invoiceId} /> : <UnpaidInvoices onPick={setInvoiceId} />}
    </FormScreen>
  );
}

function PayInvoice({ id }: { id: string }): ReactNode {
  const query = useInvoice(id);
  return <Loaded query={query}>{(invoice) => <PaymentForm invoice={invoice} />}</Loaded>;
}
