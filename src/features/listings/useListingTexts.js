import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

/**
 * Returns the functions that describe a listing. Each accepts a card, a whole listing, an
 * application's listing summary, or a draft whose values are null.
 */
export function useListingTexts() {
  const { t } = useTranslation();
  const { formatArea, formatMoney, formatNumber, joinParts } = useFormatters();

  const getCityName = (listing) => listing.localizedCity ?? listing.city;

  /** "2-room flat" */
  function formatHomeType({ type, rooms }) {
    if (type !== 'flat' || !rooms) return t(`homeTypes.${type}`);
    return t('listings.flatWithRooms', { count: rooms, countText: formatNumber(rooms) });
  }

  /** "2-room flat · 58 m²" */
  function formatTitle(listing) {
    return joinParts([formatHomeType(listing), listing.areaM2 && formatArea(listing.areaM2)]);
  }

  /** "2-room flat in Neukölln" */
  function formatHeadline(listing) {
    const homeType = formatHomeType(listing);
    const location = listing.district || getCityName(listing);
    return location ? t('listings.headline', { homeType, location }) : homeType;
  }

  /** "Neukölln, Berlin", or "12043 Berlin" without a district */
  function formatLocation(listing) {
    const { district, postcode } = listing;
    const city = getCityName(listing);
    if (district && city) return t('listings.districtAndCity', { district, city });
    return [postcode, city].filter(Boolean).join(' ');
  }

  /** "€1,090" */
  function formatWarmRent({ warmRent, currency }) {
    return warmRent ? formatMoney(warmRent, currency) : '';
  }

  return { formatHomeType, formatTitle, formatHeadline, formatLocation, formatWarmRent };
}
