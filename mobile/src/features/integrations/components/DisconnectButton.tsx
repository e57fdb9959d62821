import type { IntegrationKind } from '@feenote/domain/api/integrations';
import type { ReactNode } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import { TextButton } from '@/components/TextButton';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

interface Props {
  kind: IntegrationKind;
  name: string;
}

const WARNINGS: Record<IntegrationKind, string> = {
  accounting:
    'Nothing more is sent or fetched. What is in your books stays, and connecting the same company again doubles none of it.',
  payments:
    'Clients can no longer pay by card, and you cannot refund from here. Recorded payments stay.',
};

export function DisconnectButton({ kind, name }: Props): ReactNode {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  async function disconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Disconnect ${name}?`,
      message: WARNINGS[kind],
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await change((api) => api.delete(`/integrations/${kind}`));
    showToast(`${name} disconnected`);
  }

  return <TextButton label="Disconnect" onPress={disconnect} />;
}
