import type { Client } from '@feenote/domain/api/clients';
import type { PortalInvite } from '@feenote/domain/api/portal';
import { localDay } from '@feenote/domain/days';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Grid } from '@/components/layout/Grid';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/useDevice';
import { useFirmBasics } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

interface Props {
  client: Client;
  invite: PortalInvite;
  onClose: () => void;
}

export function InviteSheet({ client, invite, onClose }: Props): ReactNode {
  const { shareText } = useDevice();
  const { shortDay } = useFormats();
  const firm = useFirmBasics();
  const lastDay = shortDay(localDay(new Date(invite.expiresAt)));
  const share = (): Promise<unknown> =>
    shareText(`Your client portal at ${firm.name}: ${invite.url}`);
  return (
    <Sheet onClose={onClose}>
      <Text variant="heading" role="heading">
        Invitation on its way
      </Text>
      <Text variant="detail" color="quiet">
        The link goes to {client.email}, and expires on {lastDay}. Whoever opens it sees this
        client’s invoices and messages, so share it with them alone.
      </Text>
      <Grid>
        <Button label="Share link" icon="share-outline" variant="secondary" onPress={share} />
        <Button label="Done" onPress={onClose} />
      </Grid>
    </Sheet>
  );
}
