import { type Accounting, BOOKS_NAMES, type BooksProviderId } from '@feenote/domain/api/accounting';
import type { Integration } from '@feenote/domain/api/integrations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Grid } from '@/components/layout/Grid';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { DisconnectButton } from '@/features/integrations/components/DisconnectButton';
import { IntegrationCard } from '@/features/integrations/components/IntegrationCard';
import { useSyncNow } from '@/features/integrations/hooks/useSyncNow';
import { STATUS_BADGES } from '@/features/integrations/status-badges';

import { describeUnsynced } from '../describe-unsynced';
import { CompanyChoice } from './CompanyChoice';
import { FirstProblems } from './FirstProblems';
import { SyncFacts } from './SyncFacts';
import { useConsent } from '../hooks/useConsent';

interface Props {
  provider: BooksProviderId;
  integration: Integration;
  accounting: Accounting;
}

const NOT_SET_UP: BadgeProps = { label: 'Not set up', tone: 'caution' };

export function BooksConnection(props: Props): ReactNode {
  const { integration } = props;
  const { step, companies } = props.accounting;
  const name = BOOKS_NAMES[props.provider];
  const isSetUp = step === 'syncing' || step === 'reconnect';
  return (
    <Section title="Accounting" aside={<DisconnectButton kind="accounting" name={name} />}>
      <IntegrationCard
        integration={integration}
        name={name}
        subtitle={integration.accountName ?? 'No organization chosen'}
        badge={isSetUp ? STATUS_BADGES[integration.status] : NOT_SET_UP}
      >
        {step === 'chooseCompany' && <CompanyChoice companies={companies} />}
        {step === 'setUp' && <SetUp />}
        {step === 'syncing' && <Syncing {...props} />}
        {step === 'reconnect' && <Reconnect {...props} />}
      </IntegrationCard>
      {isSetUp && <FirstProblems />}
    </Section>
  );
}

function SetUp(): ReactNode {
  return (
    <>
      <Text variant="detail" color="quiet">
        Check which accounts to use, and from what date. Nothing is sent until you confirm.
      </Text>
      <Button label="Set up the sync" onPress={openSettings} />
    </>
  );
}

function Syncing({ provider, integration, accounting }: Props): ReactNode {
  const sync = useSyncNow('accounting', BOOKS_NAMES[provider], describeUnsynced);
  return (
    <>
      <SyncFacts lastSyncAt={integration.lastSyncAt} accounting={accounting} />
      <Grid minWidth={140}>
        <Button label="Settings" variant="secondary" onPress={openSettings} />
        <Button label="Sync now" icon="sync-outline" onPress={sync} />
      </Grid>
    </>
  );
}

function Reconnect({ provider, integration, accounting }: Props): ReactNode {
  const askConsent = useConsent();
  return (
    <>
      <SyncFacts lastSyncAt={integration.lastSyncAt} accounting={accounting} />
      <Text variant="detail" color="quiet">
        Nothing is lost. Whatever is waiting is sent once you reconnect.
      </Text>
      <Button label="Reconnect" onPress={() => askConsent(provider)} />
    </>
  );
}

function openSettings(): void {
  router.navigate('/books-form');
}
