import { router } from 'expo-router';

import { ApiError } from '@/services/api/errors';

export function isLedesGap(error: unknown): boolean {
  return error instanceof ApiError && error.body.code === 'ledes_incomplete';
}

export function openLedesGaps(invoiceId: string): void {
  router.navigate(`/invoices/${invoiceId}/ledes`);
}
