import { type Case, caseSchema } from '@feenote/domain/api/cases';
import { type Unbilled, unbilledSchema } from '@feenote/domain/api/entries';
import { type Firm, firmSchema } from '@feenote/domain/api/firm';
import { type Invoice, invoiceSchema } from '@feenote/domain/api/invoices';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { caseUrl } from '@/features/cases/queries';
import { invoiceUrl } from '@/features/invoices/queries';
import { useAccount } from '@/services/session/useAccount';

/** All that an invoice is built from. */
export interface Materials {
  matter: Case;
  firm: Firm;
  unbilled: Unbilled;
  /** The draft being edited, if any. */
  draft: Invoice | null;
}

export function useMaterials(
  caseId: string,
  draftId: string | undefined,
): UseQueryResult<Materials> {
  const { api, sync } = useAccount();

  async function load(): Promise<Materials> {
    // This phone's unsent entries belong on the invoice too.
    await sync.now();
    const [matter, firm, unbilled, draft] = await Promise.all([
      api.get(caseUrl(caseId), caseSchema),
      api.get('/firm', firmSchema),
      api.get(`${caseUrl(caseId)}/unbilled`, unbilledSchema),
      draftId ? api.get(invoiceUrl(draftId), invoiceSchema) : null,
    ]);
    return { matter, firm, unbilled, draft };
  }

  // Never kept for next time: the form takes its first values from this, so it must be fresh.
  return useQuery({ queryKey: ['invoice-materials', caseId, draftId], queryFn: load, gcTime: 0 });
}
