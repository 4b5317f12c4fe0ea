import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { GermanTerm } from '../glossary/GermanTerm';
import { useListingTexts } from '../listings/useListingTexts';
import { VerdictBadge } from '../listings/VerdictBadge';

function Address({ listing }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { formatLocation } = useListingTexts();
  const { street, postcode, district, city, localizedCity } = listing;
  // The headline above already names the district.
  const area = district ? localizedCity : formatLocation(listing);
  // The postal address stays German, as a map app or a taxi driver needs it.
  const parts = street
    ? [`${street}, ${[postcode, city].filter(Boolean).join(' ')}`]
    : [area, !listing.isOwn && t('listingDetail.streetHidden')];
  return (
    <Text selectable color="muted">
      {joinParts(parts)}
    </Text>
  );
}

function RegistrationPill({ isPossible }) {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-2">
      <Badge
        icon={isPossible ? 'check-decagram' : 'cancel'}
        label={isPossible ? t('listings.registrationPossible') : t('listingDetail.noRegistration')}
      />
      <GermanTerm term="Anmeldung" />
    </View>
  );
}

export function ListingHeading({ listing }) {
  const { formatHeadline } = useListingTexts();
  return (
    <View className="gap-gap">
      <View className="gap-0.5">
        <Text role="heading" variant="title">
          {formatHeadline(listing)}
        </Text>
        <Address listing={listing} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {listing.fairPrice && <VerdictBadge verdict={listing.fairPrice.verdict} />}
        {listing.registrationPossible !== null && (
          <RegistrationPill isPossible={listing.registrationPossible} />
        )}
      </View>
    </View>
  );
}
