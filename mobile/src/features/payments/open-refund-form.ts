import type { Payment } from '@feenote/domain/api/payments';
import { router } from 'expo-router';

export function openRefundForm({ id, invoiceId }: Payment): void {
  router.navigate({ pathname: '/refund-form', params: { id, invoiceId } });
}
