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
  KR: 'DKK ISK NOK SEK',
  ZŁ: 'PLN',
};

const WORD_OR_SIGN = /[^\d\s.,'’]+/g;

/** Takes out this currency's code and signs. Another currency's stay, so the text is refused. */
export function withoutCurrency(text: string, currency: string): string {
  const labels = labelsOf(currency);
  return text.replace(WORD_OR_SIGN, (word) => (labels.includes(word.toUpperCase()) ? ' ' : word));
}

/** `USD`, `$` and `US$` */
function labelsOf(currency: string): string[] {
  const country = currency.slice(0, 2);
  const signs = Object.entries(CURRENCIES_BY_SIGN)
    .filter(([, currencies]) => currencies.includes(currency))
    .flatMap(([sign]) => [sign, country + sign]);
  return [currency, ...signs];
}
