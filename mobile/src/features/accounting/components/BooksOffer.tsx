import { BOOKS_NAMES, type BooksProviderId } from '@feenote/domain/api/accounting';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { Column } from '@/components/layout/Column';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { STATUS_BADGES } from '@/features/integrations/status-badges';

import { useConsent } from '../hooks/useConsent';

interface Props {
  offered: BooksProviderId[];
  lastError: string | null;
}

const BENEFIT =
  'Clients, invoices and payments reach your books by themselves, and payments entered there show up here.';
const NONE_OFFERED =
  'This server is not set up for QuickBooks Online or Xero. Ask whoever runs it to add one.';

export function BooksOffer({ offered, lastError }: Props): ReactNode {
  const askConsent = useConsent();
  return (
    <Section title="Accounting">
      <Card>
        <Column>
          <CardHeading
            icon="library-outline"
            title="Your books"
            subtitle="Nothing typed twice"
            badge={STATUS_BADGES.disconnected}
          />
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
        </Column>
      </Card>
      {lastError !== null && (
        <Notice tone="bad" title="Your books did not connect" message={lastError} />
      )}
    </Section>
  );
}
