import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { toIsoDate } from '../../utils/dates';
import { useListingTexts } from './useListingTexts';
import { VerdictBadge } from './VerdictBadge';

const SKELETON_CARD_COUNT = 3;

function ListingFacts({ listing }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, joinParts } = useFormatters();
  const { formatLocation } = useListingTexts();
  const { availableFrom, availableUntil, distanceKm } = listing;
  const facts = [
    formatLocation(listing),
    distanceKm !== null && formatDistance(distanceKm),
    availableFrom > toIsoDate(new Date())
      ? t('listings.availableFrom', { date: formatDate(availableFrom) })
      : t('listings.availableNow'),
    availableUntil && t('listings.availableUntil', { date: formatDate(availableUntil) }),
  ];
  return <Text color="muted">{joinParts(facts)}</Text>;
}

/** A search result. `action` is a separate control over the corner of the photo. */
export function ListingCard({ listing, onPress, action }) {
  const { t } = useTranslation();
  const { formatTitle, formatWarmRent } = useListingTexts();
  return (
    <Card>
      <Pressable role="button" onPress={() => onPress()} className="active:opacity-80">
        <Photo photo={listing.coverPhoto} className="aspect-[1.9]" />
        <View className="gap-0.5 px-3.5 py-gap">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pb-0.5">
            <View className="flex-row items-baseline gap-1.5">
              <Text variant="heading" color="action">
                {formatWarmRent(listing)}
              </Text>
              <Text color="muted">{t('listings.warm')}</Text>
            </View>
            <VerdictBadge verdict={listing.fairPrice.verdict} />
          </View>
          <Text variant="label">{formatTitle(listing)}</Text>
          <ListingFacts listing={listing} />
        </View>
        {listing.registrationPossible && (
          <View className="absolute end-16 start-3 top-3 items-start">
            <Badge
              tone="surface"
              icon="check-decagram"
              iconColor="success"
              label={t('listings.registrationPossible')}
            />
          </View>
        )}
      </Pressable>
      {action && <View className="absolute end-2 top-2">{action}</View>}
    </Card>
  );
}

export function ListingCardsSkeleton() {
  return (
    <SkeletonGroup className="gap-gap px-gutter pt-gap">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton className="aspect-[1.9]" />
          <View className="gap-2 p-3.5">
            <Skeleton className="h-5 w-1/3 rounded" />
            <Skeleton className="h-4 w-1/2 rounded" />
            <Skeleton className="h-3 w-3/4 rounded" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
