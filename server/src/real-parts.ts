import { offeredProviders } from './accounting/providers/offered-providers.ts';
import type { Parts } from './context.ts';
import { ledgerFileIn, openDatabaseIn, receiptsFolderIn } from './database/data-folder.ts';
import { createMailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';
import { createVault } from './vault.ts';

/** The parts that the production server and the operator's commands run on. */
export function openRealParts(settings: Settings): Parts {
  return {
    database: openDatabaseIn(settings.DATA_DIR),
    receiptsFolder: receiptsFolderIn(settings.DATA_DIR),
    ledgerFile: ledgerFileIn(settings.DATA_DIR),
    clock: () => new Date(),
    publicUrl: settings.PUBLIC_URL,
    vault: createVault(settings.SECRET_KEY),
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    stripe: {
      address: { host: 'api.stripe.com' },
      checkoutOrigin: 'https://checkout.stripe.com',
      testMode: settings.STRIPE_MODE === 'test',
    },
    books: offeredProviders(settings),
  };
}
