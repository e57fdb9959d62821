import { EXPORT_EXTENSIONS, type ExportFormat } from '@feenote/domain/api/documents';
import type { Invoice } from '@feenote/domain/api/invoices';
import { invoiceFileName } from '@feenote/domain/file-names';

import { useDevice } from '@/device/useDevice';
import { useAccount } from '@/services/session/useAccount';

import { isLedesGap, openLedesGaps } from '../ledes-gaps';
import { downloadInvoice, readPreview } from '../queries';

const WARNING_QUESTION = { title: 'Share this PDF anyway?', confirmLabel: 'Share' };

/** Opens a file of the invoice in the share sheet, or else shows what LEDES lacks. */
export function useExportInvoice(
  invoice: Pick<Invoice, 'id' | 'number'>,
): (format: ExportFormat) => Promise<void> {
  const { confirm, shareFile } = useDevice();
  const { api } = useAccount();

  async function share(format: ExportFormat): Promise<void> {
    const [file, preview] = await Promise.all([
      downloadInvoice(api, invoice.id, format),
      format === 'pdf' ? readPreview(api, invoice.id) : null,
    ]);
    const warning = preview?.warning;
    if (warning && !(await confirm({ ...WARNING_QUESTION, message: warning }))) return;
    await shareFile({ ...file, name: invoiceFileName(invoice, EXPORT_EXTENSIONS[format]) });
  }

  return (format) =>
    share(format).catch((error: unknown) => {
      if (!isLedesGap(error)) throw error;
      openLedesGaps(invoice.id);
    });
}
