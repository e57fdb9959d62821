import { setTimeout as sleep } from 'node:timers/promises';

import { omit } from 'es-toolkit';

import { BLANK_CLIENT, BLANK_USER, FATES } from './fates.ts';
import type { FirmContext, Parts } from '../context.ts';

// Deleting a large firm at once would hold up every other firm for minutes. So it is shut first,
// which leaves no way in, and then emptied in short steps. Its own row goes last.

const ROWS_IN_STEP = 100;
const REST_BETWEEN_STEPS_MS = 10;

/** The tables through which a person, a provider or a job could still act on the firm. */
const WAYS_IN = [
  'mail_queue',
  'sessions',
  'password_links',
  'password_attempts',
  'books_consents',
  'portal_links',
  'portal_sessions',
  'integrations',
  'checkouts',
];

const DELETIONS = Object.entries(omit(FATES, ['firms'])).flatMap(([table, { firm }]) =>
  firm.is === 'erased' ? [{ table, sql: `DELETE FROM ${table} WHERE ${firm.where}` }] : [],
);

export function shutFirm(context: FirmContext, subject: object): void {
  const { database } = context;
  for (const { table, sql } of DELETIONS) {
    if (WAYS_IN.includes(table)) database.run(sql, subject);
  }
  database.run(`UPDATE users SET ${BLANK_USER} WHERE firmId = :id`, subject);
  database.run(`UPDATE clients SET ${BLANK_CLIENT} WHERE firmId = :id`, subject);
}

/** The firms that are shut and still have rows. */
export function listShutFirmIds({ database }: Parts): string[] {
  const firms = database.all<{ id: string }>(
    `SELECT firms.id FROM deletion_requests JOIN firms ON firms.id = firmId
     WHERE kind = 'firm' AND status = 'erased'`,
  );
  return firms.map((firm) => firm.id);
}

export function isShut(context: FirmContext): boolean {
  return listShutFirmIds(context).includes(context.firmId);
}

export async function emptyInSteps(context: FirmContext, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted && isShut(context)) {
    if (!context.database.isScrubbing()) takeStep(context, ROWS_IN_STEP);
    await sleep(REST_BETWEEN_STEPS_MS);
  }
}

/** For a restore, during which nobody is being served. */
export function emptyShutFirmsAtOnce(parts: Parts): void {
  for (const firmId of listShutFirmIds(parts)) {
    takeStep({ ...parts, firmId }, Number.MAX_SAFE_INTEGER);
  }
}

function takeStep(context: FirmContext, mostRows: number): void {
  const { database, firmId } = context;
  const deleted = database.transaction(() => deleteRows(context, mostRows));
  if (deleted === mostRows) return;
  // Nothing refers to it any more. To check that, SQLite would read every other firm's entries.
  database.runWithoutForeignKeys('DELETE FROM firms WHERE id = :firmId', { firmId });
}

/** Starts from the first table each time, so a restart needs no record of how far it had come. */
function deleteRows({ database, firmId: id }: FirmContext, mostRows: number): number {
  // Or a step could end between a payment and the refund that refers to it.
  database.run(
    `DELETE FROM payments INDEXED BY payments_reversed
     WHERE reversesId IS NOT NULL AND firmId = :id`,
    { id },
  );
  let deleted = 0;
  for (const { sql } of DELETIONS) {
    database.run(`${sql} LIMIT :rowsLeft`, { id, emailHashes: '[]', rowsLeft: mostRows - deleted });
    deleted += database.one<{ count: number }>('SELECT changes() AS count').count;
    if (deleted === mostRows) break;
  }
  return deleted;
}
