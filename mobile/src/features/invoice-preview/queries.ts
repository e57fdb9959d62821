import { type Preview, previewSchema } from '@feenote/domain/api/documents';
import type { NewDraft } from '@feenote/domain/api/invoices';
import { invoiceFileName } from '@feenote/domain/file-names';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { NamedFile } from '@/device/device';
import { downloadInvoice, readPreview } from '@/features/invoices/queries';
import type { Api } from '@/services/api/api';
import { useAccount } from '@/services/session/useAccount';

/** A saved invoice, or what the builder holds. */
export type Previewed = { id: string; number: string | null } | { draft: NewDraft };

export function usePreview(previewed: Previewed): UseQueryResult<Preview> {
  const { api } = useAccount();

  function load(): Promise<Preview> {
    if ('id' in previewed) return readPreview(api, previewed.id);
    return api.post('/invoice-previews', previewSchema, previewed.draft);
  }

  // Never kept for next time, when a payment or an edit may have changed it.
  return useQuery({ queryKey: ['invoice-preview', previewed], queryFn: load, gcTime: 0 });
}

export async function downloadPdf(api: Api, previewed: Previewed): Promise<NamedFile> {
  if ('id' in previewed) {
    const file = await downloadInvoice(api, previewed.id, 'pdf');
    return { ...file, name: invoiceFileName(previewed, 'pdf') };
  }
  const file = await api.download('POST', '/invoice-previews/pdf', previewed.draft);
  return { ...file, name: invoiceFileName({ number: null }, 'pdf') };
}
