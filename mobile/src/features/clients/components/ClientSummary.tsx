import type { Client } from '@feenote/domain/api/clients';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Figure } from '@/components/layout/Figure';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';

export function ClientSummary({ client }: { client: Client }): ReactNode {
  const { money } = useFormats();
  return (
    <>
      <Row gap="medium">
        <Avatar name={client.name} />
        <Column gap="none" flex={1}>
          <Text variant="headline">{client.name}</Text>
          <Text variant="detail" color="quiet">
            {client.code}
          </Text>
        </Column>
      </Row>
      <Card>
        <Figure label="Outstanding" value={money(client.balance)} />
      </Card>
    </>
  );
}
