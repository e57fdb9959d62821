import { formatCount } from '@feenote/domain/formats';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useDevice } from '@/device/useDevice';
import { useAppServices } from '@/services/app-services';
import { useAccount } from '@/services/session/useAccount';
import { useUnsentCount } from '@/services/sync/useUnsentCount';

export function SignOutButton(): ReactNode {
  const { confirm } = useDevice();
  const { session } = useAppServices();
  const account = useAccount();
  const unsentCount = useUnsentCount();

  async function signOut(): Promise<void> {
    const unsent = formatCount(unsentCount, 'change has', 'changes have');
    const warning =
      unsentCount > 0
        ? `${unsent} not reached the server. Unsent work stays on this phone until you sign in here again.`
        : 'You will need a connection to sign in again.';
    const message = account.records.timer.get() ? `${warning} Your timer is kept.` : warning;
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      await session.signOut(account);
    }
  }

  return <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={signOut} />;
}
