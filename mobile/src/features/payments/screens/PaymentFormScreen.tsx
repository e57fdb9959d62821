import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';
import { useInvoice } from '@/features/invoices/queries';

import { PaymentForm } from '../components/PaymentForm';

export function PaymentFormScreen(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const query = useInvoice(invoiceId);
  return (
    <FormScreen title="Record payment">
      <Loaded query={query}>{(invoice) => <PaymentForm invoice={invoice} />}</Loaded>
    </FormScreen>
  );
}
