import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { FormScreen } from '@/components/form/FormScreen';

import { BillingForm } from '../components/BillingForm';
import { useFirm } from '../queries';

export function BillingFormScreen(): ReactNode {
  const query = useFirm();
  return (
    <FormScreen title="Billing">
      <Loaded query={query}>{(firm) => <BillingForm firm={firm} />}</Loaded>
    </FormScreen>
  );
}
