import type { FirmContext } from '../context.ts';
import { stampRefresh } from '../sync/versions.ts';

const ENTRY_TABLES = [
  { kind: 'timeEntry', table: 'time_entries', lineKind: 'time' },
  { kind: 'expense', table: 'expenses', lineKind: 'expense' },
] as const;

/** Marks the sources of an invoice's lines as billed, which makes them read-only. */
export function lockEntries(context: FirmContext, invoiceId: string): void {
  linkSources(context, invoiceId, invoiceId);
}

export function freeEntries(context: FirmContext, invoiceId: string): void {
  linkSources(context, invoiceId, null);
}

function linkSources(context: FirmContext, invoiceId: string, link: string | null): void {
  for (const { kind, table, lineKind } of ENTRY_TABLES) {
    const entries = context.database.all<{ id: string }>(
      `UPDATE ${table} SET invoiceId = :link
       WHERE firmId = :firmId AND id IN
         (SELECT sourceId FROM invoice_lines WHERE invoiceId = :invoiceId AND kind = :lineKind)
       RETURNING id`,
      { firmId: context.firmId, invoiceId, lineKind, link },
    );
    const ids = entries.map((entry) => entry.id);
    stampRefresh(context, kind, ids);
  }
}
