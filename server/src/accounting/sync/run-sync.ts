import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { SyncContext } from './context.ts';
import { searchAfterRestore } from './lost-invoices.ts';
import { pullIfDue } from './pull-changes.ts';
import { syncNextBatch } from './sync-batch.ts';
import type { FirmContext } from '../../context.ts';
import { firmFormats } from '../../firm/formats.ts';
import { scheduleSync } from '../../integrations/queries.ts';
import { inTurn } from '../../jobs/in-turn.ts';
import { PATIENCE_MS, waitBriefly } from '../../jobs/wait-briefly.ts';
import { noteFailure } from '../connection/note-failure.ts';
import { openBooks, withConnection } from '../connection/open-books.ts';
import { type BooksConnection, findBooksConnection, markAnswered } from '../connection/queries.ts';
import { BooksError } from '../providers/books-error.ts';
import { endBackOff } from '../queue/batches.ts';
import { queueFailed } from '../queue/enqueue.ts';
import { findSetup } from '../setup/queries.ts';

/** Answers whether it had anything to do. */
type Step = (context: SyncContext) => Promise<boolean>;

/** Does all that is due, until that is done, something fails or it is told to stop. */
export async function runSync(firm: FirmContext, stopping: AbortSignal): Promise<void> {
  await takeStep(firm, stopping, pullIfDue);
  let goesOn = true;
  while (goesOn) goesOn = await takeStep(firm, stopping, syncNextBatch);
}

/** Makes everything due, and works on it for a moment. The job carries on with the rest. */
export async function syncBooksNow(firm: FirmContext): Promise<void> {
  const connection = findBooksConnection(firm);
  if (!connection) return;
  firm.database.transaction(() => {
    scheduleSync(firm, connection, firm.clock().toISOString());
    endBackOff(firm);
    queueFailed(firm);
  });
  // What the books report is not the doing of whoever happened to ask.
  await waitBriefly(firm, runSync({ ...firm, user: undefined }, AbortSignal.timeout(PATIENCE_MS)));
}

/** A firm takes one step at a time, however many runs are under way. */
function takeStep(firm: FirmContext, stopping: AbortSignal, step: Step): Promise<boolean> {
  return inTurn(`books of ${firm.firmId}`, async () => {
    await letRequestsIn();
    if (stopping.aborted) return false;
    const connection = findBooksConnection(firm);
    if (!connection || isHeldBack(firm, connection)) return false;
    try {
      const context = openSync(firm, connection, stopping);
      if (!context) return false;

      await searchAfterRestore(context);
      const didWork = await step(context);
      if (didWork) markAnswered(firm, connection);
      return didWork;
    } catch (error) {
      if (error instanceof BooksError) {
        noteFailure(firm, connection, error);
        return false;
      }
      noteFailure(firm, connection, new BooksError('later', 'Something went wrong on the server.'));
      throw error;
    }
  });
}

function isHeldBack({ clock }: FirmContext, { blocked, pausedUntil }: BooksConnection): boolean {
  return blocked || (pausedUntil !== null && pausedUntil > clock().toISOString());
}

function openSync(
  firm: FirmContext,
  connection: BooksConnection,
  stopping: AbortSignal,
): SyncContext | undefined {
  const setup = findSetup(firm, connection);
  if (!setup?.mapping) return undefined;
  const context = withConnection(firm, connection, stopping);
  return {
    ...context,
    company: openBooks(context),
    mapping: setup.mapping,
    pulledAt: setup.pulledAt,
    formats: firmFormats(firm),
  };
}
