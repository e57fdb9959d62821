import type { ReactNode } from 'react';

import { LinkRow } from '@/components/layout/LinkRow';

import { isBroken, useIntegrations } from '../queries';

export function IntegrationsLink(): ReactNode {
  const isFailing = useIntegrations().data?.items.some(isBroken);

  return (
    <LinkRow
      icon={isFailing ? 'alert-circle-outline' : 'link-outline'}
      tone={isFailing ? 'bad' : 'accent'}
      title="Integrations"
      subtitle={isFailing ? 'A connection needs attention' : 'Accounting and online payments'}
      href="/settings/integrations"
    />
  );
}
