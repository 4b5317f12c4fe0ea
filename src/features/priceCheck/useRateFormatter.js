import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

const FRACTION_DIGIT_COUNT = 2;

/** Returns the function that formats an amount per square metre, such as "€15.50/m²". */
export function useRateFormatter(currency) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (amountPerM2) =>
    t('priceCheck.rate', { amount: formatMoney(amountPerM2, currency, FRACTION_DIGIT_COUNT) });
}
