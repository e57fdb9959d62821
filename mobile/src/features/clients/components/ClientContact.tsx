import type { Client } from '@feenote/domain/api/clients';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { useOpenLink } from '@/components/useOpenLink';

export function ClientContact({
  client: { email, phone, address },
}: {
  client: Client;
}): ReactNode {
  const open = useOpenLink();
  if (!email && !phone && !address) return null;

  const [street = '', ...otherLines] = address?.split('\n') ?? [];
  return (
    <Group>
      {email !== null && (
        <ListRow
          leading={<IconTile icon="mail-outline" />}
          title={email}
          onPress={() => open(`mailto:${email}`)}
        />
      )}
      {phone !== null && (
        <ListRow
          leading={<IconTile icon="call-outline" />}
          title={phone}
          onPress={() => open(`tel:${encodeURIComponent(phone)}`)}
        />
      )}
      {address !== null && (
        <ListRow
          leading={<IconTile icon="location-outline" tone="quiet" />}
          title={street}
          subtitle={otherLines.join(', ')}
        />
      )}
    </Group>
  );
}
