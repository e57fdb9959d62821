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

import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export function useInvoices(filter: InvoiceQuery): OnlineList<InvoiceSummary> {
  return useOnlineList('/invoices', invoiceSummarySchema, filter);
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useOnlineRecord(invoiceUrl(id), invoiceSchema);
}

export function useReceivables(): UseQueryResult<Receivables> {
  return useOnlineRecord('/receivables', receivablesSchema);
}

export function useNumbering(): UseQueryResult<Numbering> {
  return useOnlineRecord('/firm/numbering', numberingSchema);
}

export function invoiceUrl(id: string): string {
  return `/invoices/${encodeURIComponent(id)}`;
}
