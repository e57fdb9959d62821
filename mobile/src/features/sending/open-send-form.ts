import { router } from 'expo-router';

export function openSendForm(invoiceId: string): void {
  router.navigate({ pathname: '/send-form', params: { invoiceId } });
}
