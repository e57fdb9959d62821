import type { Invoice } from '@feenote/domain/api/invoices';
import { invoiceFileName } from '@feenote/domain/file-names';

import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';

import { invoiceUrl } from '../queries';

export function useSharePdf(invoice: Invoice): () => Promise<void> {
  const { shareFile } = useDevice();
  const { api } = useAccount();
  return async () => {
    const file = await api.download('POST', `${invoiceUrl(invoice.id)}/export?format=pdf`);
    await shareFile({ ...file, name: invoiceFileName(invoice, 'pdf') });
  };
}
