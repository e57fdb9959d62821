import type { PaymentMethod } from '@feenote/domain/api/payments';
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

export function PaymentTile({ method }: { method: PaymentMethod }): ReactNode {
  return <IconTile icon={ICONS[method]} tone="good" />;
}
