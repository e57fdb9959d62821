import type { Client, ClientBasics } from '@feenote/domain/api/clients';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

export function ClientRow({ client }: { client: Client | ClientBasics }): ReactNode {
  const { money } = useFormats();

  function balanceOf({ balance }: Client): { amount?: string; value: string } {
    return balance > 0
      ? { amount: money(balance), value: 'outstanding' }
      : { value: 'Nothing due' };
  }

  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={client.code}
      {...('balance' in client && balanceOf(client))}
      onPress={() => router.navigate(`/clients/${client.id}`)}
    />
  );
}
