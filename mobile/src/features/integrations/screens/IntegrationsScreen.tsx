import type { Accounting } from '@feenote/domain/api/accounting';
import type { Integration } from '@feenote/domain/api/integrations';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/feedback/Loaded';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { AccountingSection } from '@/features/accounting/components/AccountingSection';
import { useAccounting } from '@/features/accounting/queries';

import { StripeSection } from '../components/StripeSection';
import { useIntegrations } from '../queries';

export function IntegrationsScreen(): ReactNode {
  const integrations = useIntegrations();
  const accounting = useAccounting();
  return (
    <Screen>
      <Header title="Integrations" />
      <ScrollPage>
        <Loaded query={integrations}>
          {({ items }) => (
            <Loaded query={accounting}>
              {(loaded) => <Sections integrations={items} accounting={loaded} />}
            </Loaded>
          )}
        </Loaded>
      </ScrollPage>
    </Screen>
  );
}

interface SectionsProps {
  integrations: Integration[];
  accounting: Accounting;
}

function Sections({ integrations, accounting }: SectionsProps): ReactNode {
  const books = integrations.find(({ kind }) => kind === 'accounting');
  const payments = integrations.find(({ kind }) => kind === 'payments');
  return (
    <>
      {books && <AccountingSection integration={books} accounting={accounting} />}
      {payments && <StripeSection integration={payments} />}
    </>
  );
}
