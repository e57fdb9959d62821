import { round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { type QuickBooksApi, referenceSchema, wrapped } from './api.ts';
import type { QuickBooksMapping, TaxCode } from './mapping.ts';
import { select } from './query.ts';

const PERCENT_DECIMALS = 4;

const COMPANY_INFO = {
  name: 'CompanyInfo',
  schema: z.object({ CompanyName: z.string(), Country: z.string().default('US') }),
};

const PREFERENCES = {
  name: 'Preferences',
  schema: z.object({
    CurrencyPrefs: z.object({ HomeCurrency: referenceSchema }),
    TaxPrefs: z.object({ UsingSalesTax: z.boolean(), PartnerTaxEnabled: z.boolean() }).partial(),
    SalesFormsPrefs: z
      .object({ CustomTxnNumbers: z.boolean(), AutoApplyCredit: z.boolean() })
      .partial(),
    AccountingInfoPrefs: z.object({ BookCloseDate: z.string() }).partial(),
  }),
};
type Preferences = z.infer<typeof PREFERENCES.schema>;

const TAX_CODE = {
  name: 'TaxCode',
  schema: z.object({
    Id: z.string(),
    Name: z.string(),
    SalesTaxRateList: z
      .object({ TaxRateDetail: z.array(z.object({ TaxRateRef: referenceSchema })).default([]) })
      .prefault({}),
  }),
};

const TAX_RATE = {
  name: 'TaxRate',
  schema: z.object({ Id: z.string(), RateValue: z.number().default(0) }),
};

export interface Settings extends Pick<QuickBooksMapping, 'taxKind' | 'taxCodes'> {
  preferences: Preferences;
}

export function readCompany(api: QuickBooksApi): Promise<z.infer<typeof COMPANY_INFO.schema>> {
  return api.get(`companyinfo/${api.companyId}`, wrapped(COMPANY_INFO));
}

export function readPreferences(api: QuickBooksApi): Promise<Preferences> {
  return api.get('preferences', wrapped(PREFERENCES));
}

export async function readSettings(api: QuickBooksApi): Promise<Settings> {
  const preferences = await readPreferences(api);
  const taxKind = await readTaxKind(api, preferences);
  return { preferences, taxKind, taxCodes: taxKind === 'off' ? [] : await readTaxCodes(api) };
}

async function readTaxKind(
  api: QuickBooksApi,
  { TaxPrefs }: Preferences,
): Promise<Settings['taxKind']> {
  // False, unlike absent, means automated tax that nobody has set up yet.
  if (!TaxPrefs.UsingSalesTax || TaxPrefs.PartnerTaxEnabled === false) return 'off';
  if (TaxPrefs.PartnerTaxEnabled) return 'automated';
  const { Country } = await readCompany(api);
  return ['US', 'USA'].includes(Country) ? 'manual' : 'global';
}

/** Those that can go on a sale. */
async function readTaxCodes(api: QuickBooksApi): Promise<TaxCode[]> {
  const percents = new Map((await select(api, TAX_RATE)).map((rate) => [rate.Id, rate.RateValue]));
  const codes = (await select(api, TAX_CODE)).map(({ Id, Name, SalesTaxRateList }) => {
    const rateIds = SalesTaxRateList.TaxRateDetail.map((detail) => detail.TaxRateRef.value);
    const rates = rateIds.map((id) => ({ id, percent: percents.get(id) ?? 0 }));
    const percent = sumBy(rates, (rate) => rate.percent);
    return { id: Id, name: Name, percent: round(percent, PERCENT_DECIMALS), rates };
  });
  return codes.filter((code) => code.rates.length > 0);
}
