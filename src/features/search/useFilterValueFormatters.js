import { useTranslation } from 'react-i18next';

import { getCurrency } from '../../constants/countries';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns, by filter name, the function that words an active filter's value. */
export function useFilterValueFormatters(country) {
  const { t } = useTranslation();
  const { formatArea, formatDate, formatDistance, formatMoney, joinParts } = useFormatters();
  return {
    radiusKm: formatDistance,
    types: (types) => joinParts(types.map((type) => t(`homeTypes.${type}`))),
    maxWarmRent: (amount) =>
      t('search.atMost', { value: formatMoney(amount, getCurrency(country)) }),
    minRooms: (count) => t('search.roomsAtLeast', { count }),
    minArea: (areaM2) => t('search.atLeast', { value: formatArea(areaM2) }),
    availableFrom: (date) => t('search.byDate', { date: formatDate(date) }),
  };
}
