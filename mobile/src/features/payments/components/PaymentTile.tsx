import type { Payment, PaymentMethod } from '@feenote/domain/api/payments';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';

const ICONS: Record<PaymentMethod, IconName> = {
  check: 'create-outline',
  bank: 'business-outline',
  card: 'card-outline',
  cash: 'cash-outline',
  online: 'globe-outline',
};

export function PaymentTile({ payment }: { payment: Payment }): ReactNode {
  if (payment.reversal === 'refund') return <IconTile icon="arrow-undo-outline" tone="quiet" />;
  if (payment.reversal === 'dispute') return <IconTile icon="alert-circle-outline" tone="bad" />;
  if (payment.origin === 'books') return <IconTile icon="library-outline" tone="good" />;
  return <IconTile icon={ICONS[payment.method]} tone="good" />;
}
