import type { DevClock } from './clock.ts';
import type { BooksStandIns } from './stand-ins/books/start-books.ts';
import type { Mailbox } from './stand-ins/mailbox.ts';
import type { StripeStandIn } from './stand-ins/stripe/stand-in.ts';

/** What tests and the dev page can reach, and the server cannot. */
export interface DevControls {
  clock: DevClock;
  mailbox: Mailbox;
  stripe: StripeStandIn;
  books: BooksStandIns;
  /** Settles once the jobs now due have run. */
  runJobs: () => Promise<void>;
}
