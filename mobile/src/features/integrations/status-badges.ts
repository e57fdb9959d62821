import type { Integration } from '@feenote/domain/api/integrations';

import type { BadgeProps } from '@/components/Badge';

export const STATUS_BADGES: Record<Integration['status'], BadgeProps> = {
  disconnected: { label: 'Not connected', tone: 'quiet' },
  connected: { label: 'Connected', tone: 'good' },
  error: { label: 'Needs attention', tone: 'bad' },
};
