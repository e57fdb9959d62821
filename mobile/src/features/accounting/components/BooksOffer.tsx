import { BOOKS_NAMES, type BooksProviderId } from '@feenote/domain/api/accounting';
import type { Integration } from '@feenote/domain/api/integrations';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { IntegrationCard } from '@/features/integrations/components/IntegrationCard';
import { STATUS_BADGES } from '@/features/integrations/status-badges';

import { useConsent } from '../hooks/useConsent';

interface Props {
  integration: Integration;
  offered: BooksProviderId[];
}

const BENEFIT =
  'Clients, invoices and payments reach your books by themselves, and payments entered there show up here.';
const NONE_OFFERED =
  'This server is not set up for QuickBooks Online or Xero. Ask whoever runs it to add one.';

export function BooksOffer({ integration, offered }: Props): ReactNode {
  const askConsent = useConsent();
  return (
    <Section title="Accounting">
      <IntegrationCard
        integration={integration}
        name="Your books"
        subtitle="Nothing typed twice"
        badge={STATUS_BADGES.disconnected}
      >
        <Text variant="detail" color="quiet">
          {offered.length > 0 ? BENEFIT : NONE_OFFERED}
        </Text>
        {offered.map((provider) => (
          <Button
            key={provider}
            label={`Connect ${BOOKS_NAMES[provider]}`}
            onPress={() => askConsent(provider)}
          />
        ))}
      </IntegrationCard>
    </Section>
  );
}
