import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { RowsSkeleton } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Text } from '../../components/Text';
import { useListing } from '../listings/listingQueries';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { VerdictBadge } from '../listings/VerdictBadge';
import { SaveButton } from '../saved/SaveButton';
import { useMarkerListings } from './searchQueries';

function PreviewRow({ listing, variant, onOpenListing }) {
  return (
    <ListingSummaryRow
      listing={listing}
      variant={variant}
      badge={<VerdictBadge verdict={listing.fairPrice.verdict} />}
      action={<SaveButton listing={listing} variant="plain" />}
      onPress={() => onOpenListing(listing.id)}
    />
  );
}

// Loading the whole listing makes its detail screen complete when the user opens it.
function SingleListing({ listingId, onOpenListing }) {
  const { data: listing, error, refetch } = useListing(listingId);
  if (listing) {
    return <PreviewRow listing={listing} variant="raised" onOpenListing={onOpenListing} />;
  }
  if (error) return <ErrorNotice error={error} onRetry={error.isTransient && refetch} />;
  return (
    <View className="-mx-gutter">
      <RowsSkeleton rowCount={1} />
    </View>
  );
}

function ListingGroup({ marker, filterParams, onOpenListing, onClose }) {
  const { t } = useTranslation();
  const query = useMarkerListings(filterParams, marker);
  return (
    <View className="h-3/5 overflow-hidden rounded-t-sheet border-t border-border bg-surface">
      <View className="flex-row items-center border-b border-border pe-1 ps-gutter">
        <Text role="heading" variant="label" className="flex-1">
          {t('search.homeCount', { count: marker.count, countText: marker.count })}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <PagedList
        query={query}
        renderItem={(listing) => <PreviewRow listing={listing} onOpenListing={onOpenListing} />}
        skeleton={<RowsSkeleton rowCount={2} />}
        bottomClassName="pb-20"
        emptyState={<Text className="p-gutter">{t('search.noMatches')}</Text>}
      />
    </View>
  );
}

/** A marker's listing, or the list of those that share its point. Both clear the list button. */
export function MarkerPreview(props) {
  const { marker, onOpenListing } = props;
  if (marker.count > 1) return <ListingGroup {...props} />;
  return (
    <View className="mx-gutter mb-[72px]">
      <SingleListing listingId={marker.listingIds[0]} onOpenListing={onOpenListing} />
    </View>
  );
}
