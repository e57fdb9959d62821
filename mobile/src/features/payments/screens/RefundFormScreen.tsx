import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';
import { useInvoice } from '@/features/invoices/queries';

import { RefundForm } from '../components/RefundForm';

export function RefundFormScreen(): ReactNode {
  const { id, invoiceId } = useLocalSearchParams<{ id: string; invoiceId: string }>();
  const query = useInvoice(invoiceId);
  const payment = query.data?.payments.find((candidate) => candidate.id === id);
  return (
    <FormScreen title="Refund payment">
      <Loaded query={query}>
        {(invoice) => payment && <RefundForm invoice={invoice} payment={payment} />}
      </Loaded>
    </FormScreen>
  );
}
