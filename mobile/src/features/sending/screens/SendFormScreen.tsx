import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { SendForm } from '../components/SendForm';
import { useOutgoing } from '../queries';

export function SendFormScreen(): ReactNode {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const query = useOutgoing(invoiceId);
  return (
    <FormScreen title={`Send ${query.data?.invoice.number ?? 'invoice'}`}>
      <Loaded query={query}>{(outgoing) => <SendForm outgoing={outgoing} />}</Loaded>
    </FormScreen>
  );
}
