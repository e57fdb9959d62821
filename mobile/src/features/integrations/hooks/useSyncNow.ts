import { type IntegrationKind, integrationSchema } from '@feenote/domain/api/integrations';

import { showToast } from '@/components/feedback/show-toast';
import type { Api } from '@/services/api/api';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

/** Syncs, and says how it went. `describeRest` names what a sync that worked has left undone. */
export function useSyncNow(
  kind: IntegrationKind,
  name: string,
  describeRest?: (api: Api) => Promise<string | null>,
): () => Promise<void> {
  const change = useOnlineChange();

  async function sync(api: Api): Promise<void> {
    const { status } = await api.post(`/integrations/${kind}/sync`, integrationSchema);
    if (status !== 'connected') return showToast(`${name} did not sync`, 'bad');
    const rest = await describeRest?.(api);
    showToast(rest ?? `Up to date with ${name}`);
  }

  return () => change(sync);
}
