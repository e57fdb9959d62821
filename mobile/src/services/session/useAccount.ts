import type { User } from '@feenote/domain/api/accounts';
import type { FirmBasics } from '@feenote/domain/api/firm';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from './account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return whileSignedIn(use(AccountContext));
}

export function useMe(): User {
  return whileSignedIn(useStore(useAccount().records.me.store));
}

export function useIsAdmin(): boolean {
  return useMe().role === 'admin';
}

export function useFirmBasics(): FirmBasics {
  return whileSignedIn(useStore(useAccount().records.firm.store));
}

export function useIsOnline(): boolean {
  return useStore(useAccount().isOnline);
}

function whileSignedIn<Value>(value: Value | null): Value {
  if (value === null) throw new Error('This screen needs someone to be signed in.');
  return value;
}
