import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { QueryView } from '../components/feedback/QueryView';
import { showToast } from '../components/feedback/Toast';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { Gallery } from '../features/listingDetail/Gallery';
import { GalleryLayout } from '../features/listingDetail/GalleryLayout';
import { ListingDetails, ListingOverview } from '../features/listingDetail/ListingBody';
import { DetailsSkeleton, ListingSkeleton } from '../features/listingDetail/ListingSkeleton';
import { useListing } from '../features/listings/listingQueries';
import { ReviewDecision } from '../features/review/ReviewDecision';
import { ListingChanges } from '../features/safety/ListingChanges';
import { ReviewSignals } from '../features/safety/ReviewSignals';

export function ReviewListingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  const { data: listing, isPlaceholderData } = query;
  const isDeleted = query.error?.status === 404;

  function handleDecided(outcome) {
    showToast({ message: t(`review.decided.${outcome}`) });
    navigation.goBack();
  }

  if (!listing || isDeleted) {
    return (
      <Screen background="surface">
        <ScreenHeader title={t('tabs.Review')} />
        {isDeleted ? (
          <EmptyState
            icon="home-off-outline"
            message={t('review.noLongerPending')}
            actionLabel={t('common.back')}
            onAction={navigation.goBack}
          />
        ) : (
          <QueryView query={query} skeleton={<ListingSkeleton />} />
        )}
      </Screen>
    );
  }

  return (
    <GalleryLayout
      listing={listing}
      footer={!isPlaceholderData && <ReviewDecision listing={listing} onDecided={handleDecided} />}
      onRefresh={query.refetch}
    >
      <Gallery
        photos={listing.photos ?? [listing.coverPhoto].filter(Boolean)}
        isLoading={isPlaceholderData && !query.isPaused}
      />
      <ReviewSignals listing={listing} />
      <ListingOverview listing={listing} />
      <ListingChanges listing={listing} />
      {isPlaceholderData ? (
        <QueryView query={{ isPaused: query.isPaused }} skeleton={<DetailsSkeleton />} />
      ) : (
        <ListingDetails listing={listing} />
      )}
    </GalleryLayout>
  );
}
