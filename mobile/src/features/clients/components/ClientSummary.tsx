import type { Client, ClientBasics } from '@feenote/domain/api/clients';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Figure } from '@/components/layout/Figure';
import { RecordName } from '@/components/layout/RecordName';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/services/useFormats';

export function ClientSummary({ client }: { client: Client | ClientBasics }): ReactNode {
  const { money } = useFormats();
  return (
    <>
      <Row gap="medium" align="flex-start">
        <Avatar name={client.name} />
        <Column gap="none" flex={1}>
          <RecordName>{client.name}</RecordName>
          <Text variant="detail" color="quiet">
            {client.code}
          </Text>
        </Column>
      </Row>
      <Card>
        <Figure label="Outstanding" value={'balance' in client ? money(client.balance) : '–'} />
      </Card>
    </>
  );
}
