import type { ExportFormat } from '@feenote/domain/api/documents';
import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import type { NewSending } from '@feenote/domain/api/sending';
import { coverMessage } from '@feenote/domain/billing/cover-message';

import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { exportInvoice } from '../documents/export-invoice.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';
import { brokenRule } from '../http/refusal.ts';
import type { Attachment, Letter } from '../mail/letter.ts';
import { portalFormats } from '../portal/formats.ts';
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

  const message = wording.message ?? coverMessage(invoice, portalFormats(firm, firmToday(context)));
  // Invoices get forwarded, so this address signs nobody in.
  const url = context.publicUrl + invoicesPath(client.id);
  return {
    to,
    subject: `Invoice ${invoice.number} from ${firm.name}`,
    paragraphs: message.split(/\n{2,}/),
    action: client.portalEnabled ? { label: 'Open the client portal', url } : undefined,
  };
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
