import type { ReactNode } from 'react';

import { Group } from '@/components/layout/Group';
import { LinkRow } from '@/components/layout/LinkRow';
import { Section } from '@/components/layout/Section';
import { IntegrationsLink } from '@/features/integrations/components/IntegrationsLink';

export function FirmSection(): ReactNode {
  return (
    <Section title="Firm">
      <Group>
        <LinkRow
          icon="business-outline"
          title="Letterhead"
          subtitle="Address and payment instructions"
          href="/letterhead-form"
        />
        <LinkRow
          icon="calculator-outline"
          title="Billing"
          subtitle="Currency, numbers, terms and tax"
          href="/billing-form"
        />
        <LinkRow
          icon="people-outline"
          title="Team"
          subtitle="Invitations, roles and rates"
          href="/settings/team"
        />
        <IntegrationsLink />
      </Group>
    </Section>
  );
}
