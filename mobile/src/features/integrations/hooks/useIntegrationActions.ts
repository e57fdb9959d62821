import { type IntegrationKind, integrationSchema } from '@feenote/domain/api/integrations';

import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import type { Provider } from '../providers';

interface IntegrationActions {
  sync: () => Promise<void>;
  disconnect: () => Promise<void>;
}

export function useIntegrationActions(
  kind: IntegrationKind,
  provider: Provider,
): IntegrationActions {
  const { confirm } = useDevice();
  const change = useOnlineChange();
  const url = `/integrations/${kind}`;

  async function sync(): Promise<void> {
    const { status } = await change((api) => api.post(`${url}/sync`, integrationSchema));
    if (status === 'connected') showToast(`Up to date with ${provider.name}`);
    else showToast(`${provider.name} did not sync`, 'bad');
  }

  async function disconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Disconnect ${provider.name}?`,
      message: provider.disconnectWarning,
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await change((api) => api.delete(url));
    showToast(`${provider.name} disconnected`);
  }

  return { sync, disconnect };
}
