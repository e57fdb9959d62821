import { userSchema } from '@feenote/domain/api/accounts';
import { debounce, noop } from 'es-toolkit/function';
import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import type { Account } from '@/services/session/account';
import { useAccount } from '@/services/session/useAccount';

// Long enough for the reads of one screen to share one check.
const CHECK_AFTER_MS = 300;

/** Keeps the app to what this person's role may see, when an admin changes it elsewhere. */
export function useFollowRole(): void {
  const account = useAccount();
  const tabs = useNavigation();

  useEffect(() => checkRoleAfterReads(account), [account]);

  useEffect(() => {
    return account.records.me.store.subscribe((me, before) => {
      if (!me || me.role === before?.role) return;
      void account.queries.resetQueries();
      // A form over the tabs may hold a colleague's entry. One with typed input asks first.
      if (me.role !== 'admin' && !tabs.isFocused()) tabs.dispatch(StackActions.popToTop());
      showToast(me.role === 'admin' ? 'You are now an admin' : 'You are now a timekeeper');
    });
  }, [account, tabs]);
}

/** A sync brings the role, but someone who only reads starts none. */
function checkRoleAfterReads(account: Account): () => void {
  const check = debounce(() => void syncIfRoleChanged(account).catch(noop), CHECK_AFTER_MS);
  const stopWatching = account.queries.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'fetch') check();
  });
  return () => {
    stopWatching();
    check.cancel();
  };
}

async function syncIfRoleChanged({ api, isOnline, records, sync }: Account): Promise<void> {
  // Offline, the sync is already retrying.
  if (!isOnline.getState()) return;
  const { role } = await api.get('/me', userSchema);
  if (role !== records.me.get()?.role) sync.soon();
}
