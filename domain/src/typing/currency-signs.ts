const CURRENCIES_BY_SIGN = {
  $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU BBD BMD BSD BZD FJD JMD KYD TTD XCD',
  '€': 'EUR',
  '£': 'GBP EGP GIP',
  '¥': 'JPY CNY',
  円: 'JPY',
  '₹': 'INR',
  '₩': 'KRW',
  '₪': 'ILS',
  '₺': 'TRY',
  '₽': 'RUB',
  '₫': 'VND',
  '₱': 'PHP',
  '₦': 'NGN',
  R$: 'BRL',
  FR: 'CHF',
  'FR.': 'CHF',
  KR: 'DKK ISK NOK SEK',
  'KR.': 'DKK ISK NOK SEK',
  RS: 'INR LKR NPR PKR',
  'RS.': 'INR LKR NPR PKR',
  ZŁ: 'PLN',
};

// The dot of `kr.50` is no decimal mark. A sign between digits can be one, as in `1€859`.
const LABEL_AT_EITHER_END = /^[a-z]+\.|^[^\d\s.,'’]+|[a-z]+\.$|[^\d\s.,'’]+$/gi;

/** Takes out this currency's code and signs. Another currency's stay, so the text is refused. */
export function withoutCurrency(text: string, currency: string): string {
  const labels = labelsOf(currency);
  return text
    .replace(LABEL_AT_EITHER_END, (word) => (labels.includes(word.toUpperCase()) ? '' : word))
    .trim();
}

/** `USD`, `$` and `US$` */
function labelsOf(currency: string): string[] {
  const country = currency.slice(0, 2);
  const signs = Object.entries(CURRENCIES_BY_SIGN)
    .filter(([, currencies]) => currencies.includes(currency))
    .flatMap(([sign]) => [sign, country + sign]);
  return [currency, ...signs];
}
