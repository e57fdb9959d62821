import type { BooksSetup, Choice, SetupForm } from '@feenote/domain/api/accounting';
import { compact, pick } from 'es-toolkit';
import { z } from 'zod';

import { type QuickBooksApi, referenceSchema } from './api.ts';
import type { QuickBooksMapping } from './mapping.ts';
import { select } from './query.ts';
import { readSettings, type Settings } from './settings.ts';

const ACCOUNT = {
  name: 'Account',
  schema: z.object({
    Id: z.string(),
    FullyQualifiedName: z.string(),
    AccountType: z.string(),
    AccountSubType: z.string().optional(),
  }),
};
type Account = z.infer<typeof ACCOUNT.schema>;

const ITEM = {
  name: 'Item',
  schema: z.object({
    Id: z.string(),
    Name: z.string(),
    IncomeAccountRef: referenceSchema.optional(),
  }),
};
type Item = z.infer<typeof ITEM.schema>;

export async function readChoices(api: QuickBooksApi): Promise<Omit<SetupForm, 'values'>> {
  const accounts = await select(api, ACCOUNT);
  const settings = await readSettings(api);
  return {
    incomeAccounts: accounts.filter((account) => account.AccountType === 'Income').map(toChoice),
    depositAccounts: accounts.filter(takesDeposits).map(toChoice),
    taxCodes: settings.taxCodes.map((code) => pick(code, ['id', 'name', 'percent'])),
    warnings: warningsOf(settings),
  };
}

/** A line names an item and not an account, so each of the two accounts gets an item. */
export async function prepare(api: QuickBooksApi, setup: BooksSetup): Promise<QuickBooksMapping> {
  const { taxKind, taxCodes } = await readSettings(api);
  const items = await select(api, ITEM, "Name LIKE 'Feenote %'");
  const itemIds = {
    fee: await ensureItem(api, items, 'Feenote fees', setup.feesAccountId),
    expense: await ensureItem(api, items, 'Feenote expenses', setup.expensesAccountId),
  };
  return { itemIds, taxKind, taxCodes, ...pick(setup, ['depositAccountId', 'taxCodeId']) };
}

/** Another account gets another item, as changing an item's account can move past income. */
async function ensureItem(
  api: QuickBooksApi,
  items: Item[],
  name: string,
  accountId: string,
): Promise<string> {
  const namesakes = items.filter((item) => item.Name.startsWith(name));
  const existing = namesakes.find((item) => item.IncomeAccountRef?.value === accountId);
  if (existing) return existing.Id;
  const created = await api.save(ITEM, {
    Name: namesakes.length === 0 ? name : `${name} (account ${accountId})`,
    Type: 'Service',
    IncomeAccountRef: { value: accountId },
  });
  return created.Id;
}

function takesDeposits(account: Account): boolean {
  return account.AccountType === 'Bank' || account.AccountSubType === 'UndepositedFunds';
}

function toChoice(account: Account): Choice {
  return { id: account.Id, name: account.FullyQualifiedName };
}

function warningsOf({ preferences, taxKind, taxCodes }: Settings): string[] {
  const { AutoApplyCredit, CustomTxnNumbers } = preferences.SalesFormsPrefs;
  const { BookCloseDate } = preferences.AccountingInfoPrefs;
  const untaxedCode = taxKind === 'global' && taxCodes.find((code) => code.percent === 0);
  return compact([
    AutoApplyCredit &&
      'QuickBooks applies old credits to new invoices by itself, so its balances can differ from Feenote’s. Turn off “Automatically apply credits” there.',
    !CustomTxnNumbers &&
      'QuickBooks numbers its own invoices, and may take a number that Feenote needs next. Turn on “Custom transaction numbers” there.',
    BookCloseDate &&
      `The books are closed through ${BookCloseDate}. Anything dated up to then will wait until they are reopened.`,
    taxKind === 'off' && 'Sales tax is off in QuickBooks, so invoices with tax will wait.',
    untaxedCode &&
      `Invoices without tax get the code “${untaxedCode.name}”, unless you choose another at 0%.`,
  ]);
}
