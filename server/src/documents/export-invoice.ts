import { EXPORT_EXTENSIONS, type ExportFormat } from '@feenote/domain/api/documents';
import { invoiceFileName } from '@feenote/domain/file-names';

import type { FirmContext } from '../context.ts';
import type { DocumentSource } from './document-model.ts';
import { draw } from './draw.ts';
import { savedSource } from './sources.ts';
import type { Download } from '../http/send-download.ts';
import { exportLedes } from '../ledes/export-ledes.ts';

export const MEDIA_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

export async function exportInvoice(
  context: FirmContext,
  id: string,
  format: ExportFormat,
): Promise<Download> {
  if (format === 'ledes') return exportLedes(context, id);
  return exportDocument(await savedSource(context, id), format);
}

export async function exportDocument(
  source: DocumentSource,
  format: keyof typeof MEDIA_TYPES,
): Promise<Download> {
  return {
    name: invoiceFileName(source.invoice, EXPORT_EXTENSIONS[format]),
    type: MEDIA_TYPES[format],
    bytes: Buffer.from(await draw(format, source)),
  };
}
