export const COUNTRIES = ['DE', 'AT', 'CH'];

export const CURRENCY_SYMBOLS = { EUR: '€', CHF: 'CHF' };

export function getCurrency(country) {
  return country === 'CH' ? 'CHF' : 'EUR';
}
