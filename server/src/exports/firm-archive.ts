import { type Archive, type ArchiveFile, listFile, receiptFiles, recordFile } from './archive.ts';
import { FIRM_TABLES } from './firm-tables.ts';
import type { ExportContext } from './listing.ts';
import type { FirmContext } from '../context.ts';
import { isShut } from '../deletion/closed-firms.ts';
import { getFirm } from '../firm/queries.ts';
import { notFound } from '../http/refusal.ts';

export function firmArchive(context: FirmContext): Archive {
  return { name: 'firm-data', files: firmFiles({ ...context, subjectId: context.firmId }) };
}

async function* firmFiles(context: ExportContext): AsyncGenerator<ArchiveFile> {
  yield* FIRM_TABLES.map((listing) => listFile(context, listing));
  yield* receiptFiles(context);
  // Last, so that the download fails if the firm was erased meanwhile and the lists were cut short.
  if (isShut(context)) throw notFound('firm');
  yield recordFile('firm', getFirm(context));
}
