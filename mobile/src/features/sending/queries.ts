import { type Client, clientSchema } from '@feenote/domain/api/clients';
import { type Invoice, invoiceSchema } from '@feenote/domain/api/invoices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { clientUrl } from '@/features/clients/queries';
import { invoiceUrl, readPreview } from '@/features/invoices/queries';
import { useAccount } from '@/services/session/useAccount';

/** All that the mail form starts from. */
export interface Outgoing {
  invoice: Invoice;
  client: Client;
  pdfWarning: string | null;
}

export function useOutgoing(invoiceId: string): UseQueryResult<Outgoing> {
  const { api } = useAccount();

  async function load(): Promise<Outgoing> {
    const [invoice, preview] = await Promise.all([
      api.get(invoiceUrl(invoiceId), invoiceSchema),
      readPreview(api, invoiceId),
    ]);
    const client = await api.get(clientUrl(invoice.clientId), clientSchema);
    return { invoice, client, pdfWarning: preview.warning };
  }

  // Never kept for next time: the message names the balance, so it must be fresh.
  return useQuery({ queryKey: ['outgoing-invoice', invoiceId], queryFn: load, gcTime: 0 });
}
