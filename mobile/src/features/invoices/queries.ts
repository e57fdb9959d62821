import { type ExportFormat, type Preview, previewSchema } from '@feenote/domain/api/documents';
import { type Numbering, numberingSchema } from '@feenote/domain/api/firm';
import {
  type Invoice,
  type InvoiceQuery,
  invoiceSchema,
  type InvoiceSummary,
  invoiceSummarySchema,
  type Receivables,
  receivablesSchema,
} from '@feenote/domain/api/invoices';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Api } from '@/services/api/api';
import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export function useInvoices(filter: InvoiceQuery): OnlineList<InvoiceSummary> {
  return useOnlineList('/invoices', invoiceSummarySchema, filter);
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useOnlineRecord(invoiceUrl(id), invoiceSchema, { isAboutToChange: isMailLeaving });
}

export function useReceivables(): UseQueryResult<Receivables> {
  return useOnlineRecord('/receivables', receivablesSchema);
}

export function useNumbering(): UseQueryResult<Numbering> {
  return useOnlineRecord('/firm/numbering', numberingSchema);
}

export function readPreview(api: Api, id: string): Promise<Preview> {
  return api.get(`${invoiceUrl(id)}/preview`, previewSchema);
}

export function downloadInvoice(
  api: Api,
  id: string,
  format: ExportFormat,
): ReturnType<Api['download']> {
  return api.download('POST', `${invoiceUrl(id)}/export?format=${format}`);
}

export function invoiceUrl(id: string): string {
  return `/invoices/${encodeURIComponent(id)}`;
}

function isMailLeaving({ sendings }: Invoice): boolean {
  return sendings.some(({ status, reason }) => status === 'waiting' && reason === null);
}
