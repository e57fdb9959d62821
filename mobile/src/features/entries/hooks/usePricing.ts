import { useStore } from 'zustand';

import { useAccount, useMe } from '@/services/session/useAccount';

import type { Pricing } from '../entry-summary';

export function usePricing(): Pricing {
  const me = useMe();
  const cases = useStore(useAccount().records.cases.store);
  return { me, cases };
}
