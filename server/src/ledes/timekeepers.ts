import type { Member } from '@feenote/domain/api/accounts';

import type { FirmContext } from '../context.ts';

export type Timekeeper = Pick<Member, 'id' | 'name' | 'timekeeperId' | 'timekeeperTitle'>;

/** The people whose time an invoice shows. */
export function listTimekeepers(
  { database, firmId }: FirmContext,
  invoiceId: string,
): Timekeeper[] {
  const rows = database.all<Timekeeper & { erasedAt: string | null }>(
    `SELECT id, name, timekeeperId, timekeeperTitle, erasedAt FROM users
     WHERE firmId = :firmId AND id IN (
       SELECT userId FROM invoice_lines WHERE invoiceId = :invoiceId AND kind = 'time' AND hidden = 0)
     ORDER BY name, id`,
    { firmId, invoiceId },
  );
  return rows.map((row) => (row.erasedAt ? withPlaceholders(row) : row));
}

/** Nobody can give an erased person an id again. This one is steady, and fits in 8 characters. */
function withPlaceholders(person: Timekeeper): Timekeeper {
  const timekeeperId = `X${person.id.slice(-7).toUpperCase()}`;
  return { ...person, timekeeperId, timekeeperTitle: 'NBOTHR' };
}
