import { createFormats, type Formats } from '@feenote/domain/formats';
import { memoize } from 'es-toolkit';

import type { FirmContext } from '../context.ts';
import { getFirm } from './queries.ts';
import { regionOf } from '../documents/regions.ts';

// Intl's formatters take longer to build than most requests do.
const formatsIn = memoize((locale: string) =>
  memoize((currency: string) => createFormats(locale, currency)),
);

/** Writes figures and days as the firm's invoices do. */
export function firmFormats(context: FirmContext): Formats {
  const firm = getFirm(context);
  const formatsFor = formatsIn(regionOf(firm).locale);
  return formatsFor(firm.currency);
}
