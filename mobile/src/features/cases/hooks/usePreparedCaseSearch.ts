import { useEffect } from 'react';

import { useAccount } from '@/services/session/useAccount';

import { caseSearch } from '../case-search';

/** Keeps the case search ready, so that a large firm's picker opens at once. */
export function usePreparedCaseSearch(): void {
  const { store } = useAccount().records.cases;

  useEffect(() => {
    const prepare = (): void => void caseSearch.prepare(store);
    prepare();
    return store.subscribe(prepare);
  }, [store]);
}
