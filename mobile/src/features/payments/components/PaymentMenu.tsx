import type { Payment } from '@feenote/domain/api/payments';
import type { ReactNode } from 'react';

import { showToast } from '@/components/feedback/show-toast';
import { type MenuItem, MenuSheet } from '@/components/layout/MenuSheet';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';

import { openRefundForm } from '../open-refund-form';

interface Props {
  payment: Payment;
  onClose: () => void;
}

export function PaymentMenu({ payment, onClose }: Props): ReactNode {
  const { day, money } = useFormats();
  const deleteItem = useDeleteItem(payment);
  const refundItem = useRefundItem(payment);
  return (
    <MenuSheet
      title={`${money(payment.amount)} on ${day(payment.date)}`}
      items={[payment.origin === 'stripe' ? refundItem : deleteItem]}
      onClose={onClose}
    />
  );
}

function useDeleteItem({ id, amount, origin }: Payment): MenuItem {
  const { confirm } = useDevice();
  const { money } = useFormats();
  const change = useOnlineChange();
  const item = { icon: 'trash-outline', label: 'Delete payment' } as const;
  if (origin === 'books') return { ...item, note: 'It came from your books. Change it there.' };

  async function action(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this payment of ${money(amount)}?`,
      message: 'It will no longer count towards the invoice. No money is moved.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await change((api) => api.delete(`/payments/${id}`));
    showToast('Payment deleted');
  }
  return { ...item, isDestructive: true, action };
}

function useRefundItem(payment: Payment): MenuItem {
  const { money } = useFormats();
  const item = { icon: 'arrow-undo-outline', label: 'Refund payment' } as const;
  if (payment.refundable > 0) {
    const note = `Up to ${money(payment.refundable)}, to the card that paid.`;
    return { ...item, note, action: () => openRefundForm(payment) };
  }
  const isDisputed = payment.dispute === 'open';
  return { ...item, note: isDisputed ? 'Not while it is disputed.' : 'Nothing is left to refund.' };
}
