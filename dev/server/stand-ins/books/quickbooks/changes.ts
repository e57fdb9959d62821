import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { Fault, readFields } from './faults.ts';
import type { Entity, Ledger } from './state.ts';
import { entityNamed, rowsOf } from './tables.ts';

const DAYS_KEPT = 30;
const MOST_RECORDS = 1_000;

const querySchema = z.object({
  entities: z.string(),
  changedSince: z.iso.datetime({ offset: true }),
});

/** Change data capture. Nothing in the reply says that it was cut short. */
export function captureChanges(ledger: Ledger, query: unknown): object {
  const { entities, changedSince } = readFields(querySchema, query);
  const since = new Date(changedSince);
  if (since < subDays(ledger.now(), DAYS_KEPT)) {
    throw new Fault(4001, `changedSince must be within the last ${DAYS_KEPT} days.`);
  }

  let room = MOST_RECORDS;
  const blocks = entities.split(',').map((name) => {
    const entity = entityNamed(ledger, name);
    const rows = changedRows(ledger, entity, since.toISOString()).slice(0, room);
    room -= rows.length;
    return rows.length === 0 ? {} : { [entity]: rows, startPosition: 1, maxResults: rows.length };
  });
  return { CDCResponse: [{ QueryResponse: blocks }] };
}

function changedRows(ledger: Ledger, entity: Entity, since: string): object[] {
  const stubs = ledger.realm.deletions
    .filter((deletion) => deletion.entity === entity)
    .map(({ id, at }) => ({ Id: id, status: 'Deleted', MetaData: { LastUpdatedTime: at } }));
  const rows = [...rowsOf(ledger, entity), ...stubs];
  return rows.filter((row) => row.MetaData.LastUpdatedTime >= since);
}
