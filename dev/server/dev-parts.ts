import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createQuickBooks } from '@feenote/server/accounting/providers/quickbooks/quickbooks';
import { createXero } from '@feenote/server/accounting/providers/xero/xero';
import type { Parts } from '@feenote/server/context';
import {
  ledgerFileIn,
  openDatabaseIn,
  receiptsFolderIn,
} from '@feenote/server/database/data-folder';
import { createMailer } from '@feenote/server/mail/mailer';
import { createVault } from '@feenote/server/vault';
import { noop } from 'es-toolkit';

import { createDevClock, type DevClock } from './clock.ts';
import { openDatabaseInMemory } from './empty-database.ts';
import { PRODUCTION_SETTINGS } from './production-settings.ts';
import { type BooksStandIns, startBooks } from './stand-ins/books/start-books.ts';
import { type Mailbox, startMailbox } from './stand-ins/mailbox.ts';
import { startStripe, type StripeStandIn } from './stand-ins/stripe/stand-in.ts';

interface Options {
  dataFolder?: string;
  publicUrl: string;
  devPort: number;
}

/** The server's parts, and the stand-ins behind them. */
export interface DevParts {
  parts: Parts;
  clock: DevClock;
  mailbox: Mailbox;
  stripe: StripeStandIn;
  books: BooksStandIns;
  stopParts: () => Promise<void>;
}

export async function startDevParts({
  dataFolder,
  publicUrl,
  devPort,
}: Options): Promise<DevParts> {
  const clock = createDevClock();
  const database = dataFolder ? openDatabaseIn(dataFolder) : openDatabaseInMemory();
  const files = dataFolder ? { folder: dataFolder, erase: noop } : makeTemporaryFolder();
  const mailbox = await startMailbox();
  const stripe = await startStripe({ clock: clock.now, dataFolder, publicUrl, devPort });
  const books = await startBooks({ now: clock.now, dataFolder, publicUrl });
  const parts: Parts = {
    database,
    receiptsFolder: receiptsFolderIn(files.folder),
    ledgerFile: ledgerFileIn(files.folder),
    clock: clock.now,
    publicUrl,
    vault: createVault(PRODUCTION_SETTINGS.SECRET_KEY),
    mailer: createMailer(mailbox.url, PRODUCTION_SETTINGS.MAIL_FROM),
    stripe: { address: stripe.address, checkoutOrigin: new URL(publicUrl).origin, testMode: true },
    books: { quickbooks: createQuickBooks(books.quickbooks.app), xero: createXero(books.xero.app) },
  };

  async function stopParts(): Promise<void> {
    for (const standIn of [stripe, books.quickbooks, books.xero, mailbox]) await standIn.stop();
    database.close();
    files.erase();
  }

  return { parts, clock, mailbox, stripe, books, stopParts };
}

/** It is also erased when the process ends. */
function makeTemporaryFolder(): { folder: string; erase: () => void } {
  const folder = mkdtempSync(path.join(tmpdir(), 'feenote-files-'));
  function erase(): void {
    process.off('exit', erase);
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', erase);
  return { folder, erase };
}
