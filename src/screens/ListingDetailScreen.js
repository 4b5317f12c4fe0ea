import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { Notice } from '../components/feedback/Notice';
import { QueryView } from '../components/feedback/QueryView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ApplyBar } from '../features/apply/ApplyBar';
import { CommuteCard } from '../features/commute/CommuteCard';
import { Gallery } from '../features/listingDetail/Gallery';
import { GalleryLayout } from '../features/listingDetail/GalleryLayout';
import { ListingDetails, ListingOverview } from '../features/listingDetail/ListingBody';
import { DetailsSkeleton, ListingSkeleton } from '../features/listingDetail/ListingSkeleton';
import { useListing } from '../features/listings/listingQueries';
import { SaveButton } from '../features/saved/SaveButton';
import { ReportListingButton } from '../features/safety/ReportListingButton';

function MissingListing({ query, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen background="surface">
      <ScreenHeader />
      {query.error?.status === 404 ? (
        <EmptyState
          icon="home-off-outline"
          message={t('errors.listing_unavailable')}
          actionLabel={t('listingDetail.keepLooking')}
          onAction={onBack}
        />
      ) : (
        <QueryView query={query} skeleton={<ListingSkeleton />} />
      )}
    </Screen>
  );
}

export function ListingDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  const listing = query.data;

  if (!listing || query.error?.status === 404) {
    return <MissingListing query={query} onBack={navigation.goBack} />;
  }

  function renderDetails() {
    if (query.isPlaceholderData && query.isPaused) {
      return <Notice tone="neutral" message={t('listingDetail.offline')} className="m-gutter" />;
    }
    if (query.isPlaceholderData) return <DetailsSkeleton />;
    return (
      <ListingDetails
        listing={listing}
        onUnlockInsights={() => navigation.navigate('Paywall', { reason: 'insights' })}
      >
        {!listing.isOwn && <CommuteCard listingId={listing.id} />}
      </ListingDetails>
    );
  }

  return (
    <GalleryLayout
      key={listing.id}
      listing={listing}
      action={
        <>
          <ReportListingButton listing={listing} />
          <SaveButton listing={listing} />
        </>
      }
      footer={<ApplyBar listing={listing} />}
      onRefresh={query.refetch}
    >
      <Gallery
        photos={listing.photos ?? [listing.coverPhoto].filter(Boolean)}
        isLoading={query.isPlaceholderData && !query.isPaused}
      />
      <ListingOverview listing={listing} />
      {renderDetails()}
    </GalleryLayout>
  );
}
