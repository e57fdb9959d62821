import type { FirmChoices } from '@feenote/domain/api/firm';
import { isCurrency } from '@feenote/domain/currency';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

export const firmChoices: FirmChoices = {
  currencies: Intl.supportedValuesOf('currency')
    .filter(isCurrency)
    .map((code) => ({ code, name: currencyNames.of(code) ?? code })),
  timeZones: Intl.supportedValuesOf('timeZone'),
};
