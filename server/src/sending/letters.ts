import type { ExportFormat } from '@feenote/domain/api/documents';
import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import type { NewSending } from '@feenote/domain/api/sending';
import { coverMessage } from '@feenote/domain/billing/cover-message';

import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { exportInvoice } from '../documents/export-invoice.ts';
import { firmFormats } from '../firm/formats.ts';
import { getFirm } from '../firm/queries.ts';
import { brokenRule } from '../http/refusal.ts';
import { getParticulars } from '../invoices/particulars.ts';
import type { Attachment, Letter } from '../mail/letter.ts';
import { invoicesPath } from '../portal/paths.ts';

export function writeCoverLetter(
  context: FirmContext,
  invoice: InvoiceSummary,
  wording: Pick<NewSending, 'to' | 'message'>,
): Letter {
  const firm = getFirm(context);
  const client = getClient(context, invoice.clientId);
  const to = wording.to ?? client.email;
  if (to === null) throw brokenRule('to', 'This client has no e-mail address. Enter one.');

  const message = wording.message ?? usualMessage(context, invoice);
  // Invoices get forwarded, so this address signs nobody in.
  const url = new URL(invoicesPath(client.id), context.publicUrl).href;
  return {
    to,
    subject: `Invoice ${invoice.number} from ${firm.name}`,
    paragraphs: message.split(/\n{2,}/),
    action: client.portalEnabled ? { label: 'Open your portal', url } : undefined,
  };
}

/** Names the case as the invoice prints it, whatever the firm calls it now. */
function usualMessage(context: FirmContext, invoice: InvoiceSummary): string {
  const caseTitle = getParticulars(context, invoice).matter.title;
  return coverMessage({ ...invoice, caseTitle }, firmFormats(context));
}

export function attachInvoice(
  context: FirmContext,
  id: string,
  formats: ExportFormat[],
): Promise<Attachment[]> {
  return Promise.all(
    formats.map(async (format) => {
      const { name, type, bytes } = await exportInvoice(context, id, format);
      return { name, type, base64: bytes.toString('base64') };
    }),
  );
}
