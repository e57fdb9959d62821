import type { BooksSetup, Choice, SetupForm } from '@feenote/domain/api/accounting';
import { decimalsOf } from '@feenote/domain/currency';
import { compact, partition } from 'es-toolkit';
import { z } from 'zod';

import { type Api, list } from './api.ts';
import { unreadableReply, xeroDaySchema } from './replies.ts';
import { BooksError } from '../books-error.ts';

const INCOME_TYPES = ['REVENUE', 'SALES', 'OTHERINCOME'];
const XERO_DECIMALS = 2;

const organisationSchema = z.object({
  BaseCurrency: z.string(),
  IsDemoCompany: z.boolean().nullish(),
  PeriodLockDate: xeroDaySchema.nullish(),
  EndOfYearLockDate: xeroDaySchema.nullish(),
});
type Organisation = z.infer<typeof organisationSchema>;

const accountSchema = z.object({
  AccountID: z.guid(),
  Code: z.string().nullish(),
  Name: z.string(),
  Type: z.string(),
  Status: z.string().default('ACTIVE'),
  EnablePaymentsToAccount: z.boolean().nullish(),
  CurrencyCode: z.string().nullish(),
});
type Account = z.infer<typeof accountSchema>;
type AccountChoice = Choice & { code: string };

const taxRateSchema = z.object({
  TaxType: z.string(),
  Name: z.string(),
  Status: z.string(),
  EffectiveRate: z.number(),
  CanApplyToRevenue: z.boolean().nullish(),
});

export const mappingSchema = z.object({
  accountCodes: z.object({ fee: z.string(), expense: z.string() }),
  depositAccountId: z.string(),
  /** The admin's choice, then the organisation's other rates. Empty where none was chosen. */
  taxRates: z.array(z.object({ id: z.string(), percent: z.number() })),
});
export type XeroMapping = z.infer<typeof mappingSchema>;

export async function readCurrency(api: Api): Promise<string> {
  return (await readOrganisation(api)).BaseCurrency;
}

export async function readChoices(api: Api): Promise<Omit<SetupForm, 'values'>> {
  const { income, deposit } = await readAccounts(api);
  return {
    incomeAccounts: income.map(({ id, name }) => ({ id, name })),
    depositAccounts: deposit.map(({ id, name }) => ({ id, name })),
    taxCodes: await readTaxRates(api),
    warnings: warningsAbout(await readOrganisation(api), api.currency),
  };
}

export async function prepare(api: Api, setup: BooksSetup): Promise<XeroMapping> {
  const { income, deposit } = await readAccounts(api);
  const rates = await readTaxRates(api);
  return {
    accountCodes: {
      fee: chosen(income, setup.feesAccountId, 'account for fees').code,
      expense: chosen(income, setup.expensesAccountId, 'account for expenses').code,
    },
    depositAccountId: chosen(deposit, setup.depositAccountId, 'account for deposits').id,
    taxRates: setup.taxCodeId ? [chosen(rates, setup.taxCodeId, 'tax rate'), ...rates] : [],
  };
}

function chosen<Option extends Choice>(options: Option[], id: string, noun: string): Option {
  const option = options.find((each) => each.id === id);
  if (!option) throw new BooksError('person', `Xero does not have that ${noun}. Choose another.`);
  return option;
}

async function readOrganisation(api: Api): Promise<Organisation> {
  const collection = { name: 'Organisations', row: organisationSchema };
  const [organisation] = await list(api, collection, { path: 'Organisation' });
  if (!organisation) throw unreadableReply();
  return organisation;
}

async function readAccounts(api: Api): Promise<Record<'income' | 'deposit', AccountChoice[]>> {
  const accounts = await list(api, { name: 'Accounts', row: accountSchema });
  const usable = accounts
    .filter(({ Status }) => Status === 'ACTIVE')
    .filter(({ CurrencyCode }) => !CurrencyCode || CurrencyCode === api.currency);
  const [banks, others] = partition(usable, ({ Type }) => Type === 'BANK');
  const income = others.filter(({ Type, Code }) => INCOME_TYPES.includes(Type) && Code);
  const deposit = [...banks, ...others.filter((account) => account.EnablePaymentsToAccount)];
  return { income: income.map(toChoice), deposit: deposit.map(toChoice) };
}

function toChoice({ AccountID, Name, Code }: Account): AccountChoice {
  return { id: AccountID, name: Name, code: Code ?? '' };
}

async function readTaxRates(api: Api): Promise<SetupForm['taxCodes']> {
  const rates = await list(api, { name: 'TaxRates', row: taxRateSchema });
  return rates
    .filter((rate) => rate.Status === 'ACTIVE' && rate.CanApplyToRevenue)
    .map((rate) => ({ id: rate.TaxType, name: rate.Name, percent: rate.EffectiveRate }));
}

function warningsAbout(organisation: Organisation, currency: string): string[] {
  const { PeriodLockDate, EndOfYearLockDate, IsDemoCompany } = organisation;
  const lockDate = compact([PeriodLockDate, EndOfYearLockDate]).sort().at(-1);
  return compact([
    lockDate && `These books are closed through ${lockDate}. Xero takes only what is dated later.`,
    IsDemoCompany && 'This is a demo company, which Xero empties from time to time.',
    decimalsOf(currency) > XERO_DECIMALS &&
      `Xero rounds ${currency} to two decimals. An invoice whose total changes there is flagged.`,
  ]);
}
