import { integrationSchema } from '@feenote/domain/api/integrations';
import { pageOf } from '@feenote/domain/api/pages';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Section } from '@/components/layout/Section';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

import { IntegrationCard } from '../components/IntegrationCard';
import { STRIPE } from '../providers';

const integrationsSchema = pageOf(integrationSchema);

export function IntegrationsScreen(): ReactNode {
  const query = useOnlineRecord('/integrations', integrationsSchema);
  const payments = query.data?.items.find(({ kind }) => kind === 'payments');
  return (
    <Screen>
      <Header title="Integrations" />
      <ScrollPage>
        <Loaded query={query}>
          {() => (
            <Section title="Online payments">
              {payments && <IntegrationCard integration={payments} provider={STRIPE} />}
            </Section>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}
