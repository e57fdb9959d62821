import { inviteLinkSchema, type Member, memberSchema } from '@feenote/domain/api/accounts';

import { showToast } from '@/components/feedback/show-toast';
import { useDevice } from '@/device/useDevice';
import { noContent } from '@/services/api/api';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useOnlineSave } from '@/services/queries/useOnlineSave';
import { useFirmBasics } from '@/services/session/useAccount';

import { memberUrl } from '../queries';

type MemberActions = Record<
  'resend' | 'shareLink' | 'deactivate' | 'reactivate',
  () => Promise<void>
>;

export function useMemberActions({ id, name, hasJoined }: Member): MemberActions {
  const { confirm, shareText } = useDevice();
  const firm = useFirmBasics();
  const change = useOnlineChange();
  const saveOnline = useOnlineSave('/users', memberSchema, id);

  return {
    async resend() {
      await change((api) => api.post(`${memberUrl(id)}/invite`, noContent));
      showToast('Invitation sent again');
    },

    async shareLink() {
      const link = await change((api) =>
        api.post(`${memberUrl(id)}/invite-link`, inviteLinkSchema),
      );
      await shareText(`Join ${firm.name} on Feenote: ${link.url}`);
    },

    async deactivate() {
      const isConfirmed = await confirm({
        title: `Deactivate ${name}?`,
        message: hasJoined
          ? 'They are signed out, and their entries stay. Work that their phone has not sent yet waits there until you reactivate them.'
          : 'Their invitation stops working. You can reactivate them later.',
        confirmLabel: 'Deactivate',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await saveOnline({ active: false });
      showToast(`${name} is deactivated`);
    },

    async reactivate() {
      await saveOnline({ active: true });
      showToast(hasJoined ? `${name} can sign in again` : 'Invitation sent again');
    },
  };
}
