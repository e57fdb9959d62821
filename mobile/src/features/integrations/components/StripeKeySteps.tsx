import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { useOpenLink } from '@/components/useOpenLink';

const KEYS_PAGE = 'https://dashboard.stripe.com/apikeys';

const PERMISSIONS = {
  'Checkout Sessions': 'Write',
  'Charges and Refunds': 'Write',
  'Products and Prices': 'Write',
  'Webhook Endpoints': 'Write',
  'Payment Intents': 'Read',
  Disputes: 'Read',
  Account: 'Read',
};

export function StripeKeySteps(): ReactNode {
  const openLink = useOpenLink();
  return (
    <>
      <Section title="1. Make a restricted key">
        <Text variant="detail" color="quiet">
          In your Stripe Dashboard, open API keys and create a restricted key named Feenote. Stripe
          may call it a secret key with limited permissions.
        </Text>
        <Button
          label="Open Stripe"
          icon="open-outline"
          variant="secondary"
          onPress={() => openLink(KEYS_PAGE)}
        />
      </Section>
      <Section title="2. Allow only these">
        <Card>
          {Object.entries(PERMISSIONS).map(([resource, access]) => (
            <Fact key={resource} label={resource} value={access} />
          ))}
        </Card>
      </Section>
    </>
  );
}
