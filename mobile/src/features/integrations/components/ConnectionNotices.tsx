import type { IntegrationKind } from '@feenote/domain/api/integrations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';

import { useBrokenConnections } from '../queries';

const MESSAGES: Record<IntegrationKind, string> = {
  accounting: 'Accounting needs attention',
  payments: 'Card payments need attention',
};

export function ConnectionNotices(): ReactNode {
  return useBrokenConnections().map(({ kind }) => (
    <Notice
      key={kind}
      tone="bad"
      message={MESSAGES[kind]}
      onPress={() => router.navigate('/settings/integrations')}
    />
  ));
}
