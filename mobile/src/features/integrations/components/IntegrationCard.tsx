import type { Integration, IntegrationKind } from '@feenote/domain/api/integrations';
import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/Badge';
import { Notice } from '@/components/feedback/Notice';
import type { IconName } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { Column } from '@/components/layout/Column';

interface Props {
  integration: Integration;
  name: string;
  subtitle: string;
  badge: BadgeProps;
  children: ReactNode;
}

const ICONS: Record<IntegrationKind, IconName> = {
  accounting: 'library-outline',
  payments: 'card-outline',
};

/** An outside service and its state. What went wrong stands above the buttons that mend it. */
export function IntegrationCard({
  integration,
  name,
  subtitle,
  badge,
  children,
}: Props): ReactNode {
  const { kind, provider, lastError } = integration;
  const errorTitle = provider ? undefined : `${name} did not connect`;

  return (
    <Card>
      <Column>
        <CardHeading icon={ICONS[kind]} title={name} subtitle={subtitle} badge={badge} />
        {lastError !== null && <Notice tone="bad" title={errorTitle} message={lastError} />}
        {children}
      </Column>
    </Card>
  );
}
