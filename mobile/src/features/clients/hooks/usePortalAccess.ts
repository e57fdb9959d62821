import { type Client, clientSchema } from '@feenote/domain/api/clients';
import { type PortalInvite, portalInviteSchema } from '@feenote/domain/api/portal';

import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { clientUrl } from '../queries';

interface PortalAccess {
  invite: () => Promise<PortalInvite>;
  turnOff: () => Promise<void>;
}

export function usePortalAccess({ id, name }: Client): PortalAccess {
  const { confirm } = useDevice();
  const change = useOnlineChange();

  function invite(): Promise<PortalInvite> {
    return change((api) => api.post(`${clientUrl(id)}/portal-invite`, portalInviteSchema));
  }

  async function turnOff(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Turn off the portal for ${name}?`,
      message: 'They are signed out, and their links stop working. You can invite them again.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await change((api) => api.patch(clientUrl(id), clientSchema, { portalEnabled: false }));
    showToast('Portal turned off');
  }

  return { invite, turnOff };
}
