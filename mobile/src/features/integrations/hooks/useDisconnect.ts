import type { IntegrationKind } from '@feenote/domain/api/integrations';

import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

const WARNINGS: Record<IntegrationKind, string> = {
  accounting:
    'Nothing more is sent or fetched. What is in your books stays, and connecting the same company again doubles none of it.',
  payments:
    'Clients can no longer pay by card, and you cannot refund from here. Recorded payments stay.',
};

export function useDisconnect(kind: IntegrationKind, name: string): () => Promise<void> {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  return async () => {
    const isConfirmed = await confirm({
      title: `Disconnect ${name}?`,
      message: WARNINGS[kind],
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await change((api) => api.delete(`/integrations/${kind}`));
    showToast(`${name} disconnected`);
  };
}
