import type { BooksProviderId } from '@feenote/domain/api/accounting';
import type { User } from '@feenote/domain/api/accounts';
import type Stripe from 'stripe';

import type { Provider } from './accounting/providers/provider.ts';
import type { Database } from './database/database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Vault } from './vault.ts';

/** What an entry point builds and hands to the app. */
export interface Parts {
  database: Database;
  /** Holds a folder of receipts for each firm, named for its id. */
  receiptsFolder: string;
  /** A copy of the deletion requests, by id only, which a restore replays. */
  ledgerFile: string;
  clock: () => Date;
  /** Where people reach this server, for the links that it hands out. */
  publicUrl: string;
  vault: Vault;
  mailer: Mailer;
  stripe: {
    /** Where Stripe's API is. */
    address: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
    /** Where clients are sent to pay. */
    checkoutOrigin: string;
    /** Whether firms connect test keys. A server takes those or live ones, never both. */
    testMode: boolean;
  };
  /** The accounting providers whose app credentials the operator has set. */
  books: Partial<Record<BooksProviderId, Provider>>;
}

/** Work inside one firm. Every query that takes this is scoped to that firm. */
export interface FirmContext extends Parts {
  firmId: string;
  /** Absent where no member of the firm is acting. */
  user?: User;
}

/** Work for a signed-in member of the firm. */
export interface UserContext extends FirmContext {
  user: User;
}
