import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { getCityName } from '../cities/cityNames';
import { getActiveFilterNames } from '../search/searchParams';
import { useFilterValueFormatters } from '../search/useFilterValueFormatters';

/** Returns a saved search's location as `title`, and its other filters as `summary`. */
export function useSavedSearchTexts(savedSearch) {
  const { t, i18n } = useTranslation();
  const { joinParts } = useFormatters();
  const { city, country } = savedSearch;
  const valueFormatters = useFilterValueFormatters(country);
  const parts = getActiveFilterNames(savedSearch).map((name) =>
    name === 'registration'
      ? t('listings.registrationPossible')
      : valueFormatters[name](savedSearch[name]),
  );
  const countryName = country ? t(`countries.${country}`) : t('alerts.allCountries');
  return {
    title: city ? getCityName(city, i18n.language) : countryName,
    summary: parts.length > 0 ? joinParts(parts) : t('alerts.allHomes'),
  };
}
