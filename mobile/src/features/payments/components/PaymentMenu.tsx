import type { Payment } from '@feenote/domain/api/payments';
import type { ReactNode } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import { MenuSheet } from '@/components/layout/MenuSheet';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';

interface Props {
  payment: Payment;
  onClose: () => void;
}

export function PaymentMenu({ payment, onClose }: Props): ReactNode {
  const { confirm } = useDevice();
  const { day, money } = useFormats();
  const change = useOnlineChange();

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this payment of ${money(payment.amount)}?`,
      message: 'It will no longer count towards the invoice. No money is moved.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await change((api) => api.delete(`/payments/${payment.id}`));
    showToast('Payment deleted');
  }

  return (
    <MenuSheet
      title={`${money(payment.amount)} on ${day(payment.date)}`}
      items={[
        { icon: 'trash-outline', label: 'Delete payment', isDestructive: true, action: remove },
      ]}
      onClose={onClose}
    />
  );
}
