import type { Client } from '@feenote/domain/api/clients';
import type { PortalInvite } from '@feenote/domain/api/portal';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { Column } from '@/components/layout/Column';
import { Section } from '@/components/layout/Section';
import { TextButton } from '@/components/TextButton';

import { InviteSheet } from './InviteSheet';
import { usePortalAccess } from '../hooks/usePortalAccess';

const ON = { label: 'On', tone: 'good' } as const;
const OFF = { label: 'Off', tone: 'quiet' } as const;

export function ClientPortal({
  client,
  onEdit,
}: {
  client: Client;
  onEdit: () => void;
}): ReactNode {
  const { email, portalEnabled } = client;
  const { invite, turnOff } = usePortalAccess(client);
  const [sent, setSent] = useState<PortalInvite | null>(null);
  return (
    <Section
      title="Client portal"
      aside={portalEnabled && <TextButton label="Turn off" onPress={turnOff} />}
    >
      <Card>
        <Column>
          <CardHeading
            icon="globe-outline"
            title="Portal access"
            subtitle={email ? 'To see invoices, pay and write' : 'Needs an e-mail address'}
            badge={portalEnabled ? ON : OFF}
          />
          {email ? (
            <Button
              label={portalEnabled ? 'Send a new link' : 'Invite to portal'}
              variant={portalEnabled ? 'secondary' : 'primary'}
              onPress={() => invite().then(setSent)}
            />
          ) : (
            <Button label="Add e-mail" variant="secondary" onPress={onEdit} />
          )}
        </Column>
      </Card>
      {sent && <InviteSheet client={client} invite={sent} onClose={() => setSent(null)} />}
    </Section>
  );
}
