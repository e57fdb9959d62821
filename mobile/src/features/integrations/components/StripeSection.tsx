import type { Integration } from '@feenote/domain/api/integrations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Grid } from '@/components/layout/Grid';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';

import { useSyncNow } from '../hooks/useSyncNow';
import { STATUS_BADGES } from '../status-badges';
import { DisconnectButton } from './DisconnectButton';
import { IntegrationCard } from './IntegrationCard';
import { LastSync } from './LastSync';

interface Props {
  integration: Integration;
}

export function StripeSection({ integration }: Props): ReactNode {
  const { provider, status, accountName, testMode } = integration;

  return (
    <Section
      title="Online payments"
      aside={provider && <DisconnectButton kind="payments" name="Stripe" />}
    >
      <IntegrationCard
        integration={integration}
        name="Stripe"
        subtitle={accountName ?? 'Cards in the client portal'}
        badge={STATUS_BADGES[provider ? status : 'disconnected']}
      >
        {provider ? <Connected integration={integration} /> : <Offer />}
      </IntegrationCard>
      {testMode && (
        <Notice
          tone="caution"
          icon="flask-outline"
          title="Test mode"
          message="This server takes only test keys and test cards. No real money moves."
        />
      )}
    </Section>
  );
}

function Offer(): ReactNode {
  return (
    <>
      <Text variant="detail" color="quiet">
        Clients pay from the portal, and each payment lands on its invoice by itself.
      </Text>
      <Button label="Connect Stripe" onPress={openKeyForm} />
    </>
  );
}

function Connected({ integration }: Props): ReactNode {
  const sync = useSyncNow('payments', 'Stripe');

  return (
    <>
      <LastSync at={integration.lastSyncAt} />
      <Grid minWidth={150}>
        <Button label="Sync now" icon="sync-outline" variant="secondary" onPress={sync} />
        {integration.status === 'error' && <Button label="Connect again" onPress={openKeyForm} />}
      </Grid>
    </>
  );
}

function openKeyForm(): void {
  router.navigate('/stripe-form');
}
