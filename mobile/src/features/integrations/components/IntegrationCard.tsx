import type { Integration } from '@feenote/domain/api/integrations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { Column } from '@/components/layout/Column';
import { Grid } from '@/components/layout/Grid';
import { Text } from '@/components/Text';

import { useDisconnect } from '../hooks/useDisconnect';
import { useSyncNow } from '../hooks/useSyncNow';
import type { Provider } from '../providers';
import { STATUS_BADGES } from '../status-badges';
import { LastSync } from './LastSync';

interface Props {
  integration: Integration;
  provider: Provider;
}

export function IntegrationCard(props: Props): ReactNode {
  const { integration, provider } = props;
  return (
    <>
      <Card>
        <Column>
          <CardHeading
            icon={provider.icon}
            title={provider.name}
            subtitle={integration.accountName ?? provider.purpose}
            badge={STATUS_BADGES[integration.provider ? integration.status : 'disconnected']}
          />
          {integration.provider ? <Connection {...props} /> : <Offer provider={provider} />}
        </Column>
      </Card>
      <LastError {...props} />
      {integration.testMode && (
        <Notice
          tone="caution"
          icon="flask-outline"
          title="Test mode"
          message={provider.testModeNote}
        />
      )}
    </>
  );
}

function Offer({ provider }: Pick<Props, 'provider'>): ReactNode {
  return (
    <>
      <Text variant="detail" color="quiet">
        {provider.benefit}
      </Text>
      <Button
        label={`Connect ${provider.name}`}
        onPress={() => router.navigate(provider.connectHref)}
      />
    </>
  );
}

function Connection({ integration, provider }: Props): ReactNode {
  const sync = useSyncNow(integration.kind, provider.name);
  const disconnect = useDisconnect(integration.kind, provider.name);
  return (
    <>
      <LastSync at={integration.lastSyncAt} />
      <Grid minWidth={140}>
        <Button label="Disconnect" variant="secondary" onPress={disconnect} />
        <Button label="Sync now" icon="sync-outline" onPress={sync} />
      </Grid>
    </>
  );
}

function LastError({ integration, provider }: Props): ReactNode {
  const { lastError } = integration;
  if (!lastError) return null;
  if (!integration.provider) {
    return <Notice tone="bad" title={`${provider.name} did not connect`} message={lastError} />;
  }
  return (
    <>
      <Notice tone="bad" title={`A problem with ${provider.name}`} message={lastError} />
      <Button
        label="Connect again"
        variant="secondary"
        onPress={() => router.navigate(provider.connectHref)}
      />
    </>
  );
}
