import type { Payment } from '@feenote/domain/api/payments';

import type { BadgeProps } from '@/components/Badge';

const BADGES: Record<NonNullable<Payment['dispute']>, BadgeProps> = {
  open: { label: 'Disputed', tone: 'bad' },
  won: { label: 'Dispute won', tone: 'good' },
  lost: { label: 'Dispute lost', tone: 'quiet' },
};

export function disputeBadge({ dispute }: Payment): BadgeProps | null {
  return dispute && BADGES[dispute];
}
