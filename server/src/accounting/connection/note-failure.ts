import { addSeconds } from 'date-fns/addSeconds';

import { type BooksConnection, findBooksConnection, pauseUntil } from './queries.ts';
import type { FirmContext } from '../../context.ts';
import { markFailed, scheduleSync } from '../../integrations/queries.ts';
import { retryAt } from '../../jobs/back-off.ts';
import { queueMailToAdmins } from '../../mail/queue.ts';
import type { BooksError } from '../providers/books-error.ts';

/** Holds the connection back: for as long as was asked, until a reconnect, or to back off. */
export function noteFailure(
  context: FirmContext,
  used: BooksConnection,
  { needs, message: reason, details }: BooksError,
): void {
  const connection = findBooksConnection(context);
  if (connection?.connectionId !== used.connectionId || connection.blocked) return;

  const now = context.clock();
  if (details.retryAfterSeconds !== undefined) {
    pauseUntil(context, connection, addSeconds(now, details.retryAfterSeconds).toISOString());
  } else if (needs === 'reconnect') {
    block(context, connection, reason);
  } else {
    scheduleSync(context, connection, retryAt(now, connection.failures));
    markFailed(context, connection, { reason, blocks: false, retryAt: null });
  }
}

function block(context: FirmContext, connection: BooksConnection, reason: string): void {
  const letter = {
    subject: 'Your books have stopped syncing',
    paragraphs: [
      reason,
      'Open Settings > Integrations in Feenote and tap Reconnect. All that waits is then sent.',
    ],
  };
  context.database.transaction(() => {
    markFailed(context, connection, { reason, blocks: true, retryAt: null });
    queueMailToAdmins(context, {}, letter);
  });
}
