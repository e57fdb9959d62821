import type { BadgeProps } from '@/components/Badge';
import type { WaitingReceipt } from '@/storage/waiting-receipt';

export function receiptBadge(waiting: WaitingReceipt | undefined): BadgeProps | null {
  if (!waiting) return null;
  if (waiting.refusal === null) return { label: 'Pending', tone: 'caution' };
  return { label: 'Check receipt', tone: 'bad' };
}
