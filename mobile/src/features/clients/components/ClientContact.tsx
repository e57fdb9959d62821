import type { Client } from '@feenote/domain/api/clients';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';

export function ClientContact({ client }: { client: Client }): ReactNode {
  const details = compact([client.email, client.phone, client.address]);
  if (details.length === 0) return null;
  return (
    <Section title="Contact">
      <Card>
        {details.map((detail) => (
          <Text key={detail} selectable>
            {detail}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
