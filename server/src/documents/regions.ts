import type { Firm } from '@feenote/domain/api/firm';
import { getCountryForTimezone } from 'countries-and-timezones';

export type Paper = 'letter' | 'a4';

/** What readers expect of a document where the firm is. */
export interface Region {
  paper: Paper;
  /** Documents are in English. This puts the month or the day first. */
  locale: 'en-US' | 'en-GB';
}

// As the Unicode Common Locale Data Repository lists them.
const LETTER_COUNTRIES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));
const MONTH_FIRST_COUNTRIES = new Set(['CA', 'PH', 'PR', 'US']);

export function regionOf({ timeZone, currency }: Firm): Region {
  // A zone such as UTC has no country, but a currency's code begins with its own.
  const country = getCountryForTimezone(timeZone)?.id ?? currency.slice(0, 2);
  return {
    paper: LETTER_COUNTRIES.has(country) ? 'letter' : 'a4',
    locale: MONTH_FIRST_COUNTRIES.has(country) ? 'en-US' : 'en-GB',
  };
}
