import { type ExportContext, type Listing, walk } from './listing.ts';
import type { Receipt } from '../receipts/queries.ts';
import { readReceiptFile } from '../receipts/receipt-files.ts';

export interface ArchiveFile {
  name: string;
  content: string | Buffer | AsyncIterable<string>;
}

/** Each file is read only when its turn comes. */
export interface Archive {
  name: string;
  files: AsyncIterable<ArchiveFile> | Iterable<ArchiveFile>;
}

export function recordFile(name: string, record: object): ArchiveFile {
  return { name: `${name}.json`, content: `${JSON.stringify(record, null, 2)}\n` };
}

export function listFile(context: ExportContext, listing: Listing): ArchiveFile {
  return { name: `${listing.table}.json`, content: jsonArray(walk(context, listing)) };
}

export async function* receiptFiles(
  context: ExportContext,
  index: Pick<Listing, 'within' | 'key'> = {},
): AsyncGenerator<ArchiveFile> {
  const expenses = { ...index, table: 'expenses', columns: 'id', only: 'receiptId IS NOT NULL' };
  for await (const step of walk(context, expenses)) {
    for (const expense of step) {
      // Looked up at its turn, because it may have been replaced while earlier ones were sent.
      const receipt = context.database.get<Receipt>(
        `SELECT id AS expenseId, receiptId FROM expenses
         WHERE id = :expense ->> 'id' AND receiptId IS NOT NULL`,
        { expense },
      );
      if (!receipt) continue;
      const content = readReceiptFile(context, receipt);
      yield { name: `receipts/${receipt.expenseId}.jpg`, content };
    }
  }
}

async function* jsonArray(steps: AsyncIterable<string[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const records of steps) {
    yield separator + records.join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}
