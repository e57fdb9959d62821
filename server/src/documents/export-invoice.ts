import { invoiceFileName } from '@feenote/domain/file-names';

import type { FirmContext } from '../context.ts';
import { buildDocument } from './build-document.ts';
import { renderPdf } from './render-pdf.ts';
import type { Download } from '../http/send-download.ts';
import { getParticulars } from '../invoices/particulars.ts';
import { getInvoice } from '../invoices/queries.ts';

export async function exportPdf(context: FirmContext, id: string): Promise<Download> {
  const invoice = getInvoice(context, id);
  const document = buildDocument(invoice, getParticulars(context, invoice));
  return {
    name: invoiceFileName(invoice, 'pdf'),
    type: 'application/pdf',
    bytes: await renderPdf(document),
  };
}
