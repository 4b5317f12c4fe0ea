import { useNavigation } from '@react-navigation/native';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { QueryView } from '../components/feedback/QueryView';
import { showToast } from '../components/feedback/Toast';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ListingForm } from '../features/listingForm/ListingForm';
import { ListingFormSkeleton } from '../features/listingForm/ListingFormSkeleton';
import { useListing } from '../features/listings/listingQueries';
import { useIsSuspended } from '../features/safety/useIsSuspended';
import { playSuccessHaptic } from '../utils/haptics';

function EditRefusal() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  return (
    <EmptyState
      icon="archive-outline"
      message={isSuspended ? t('errors.account_suspended') : t('errors.invalid_listing_state')}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}

function ExistingListingForm({ listingId, ...formProps }) {
  const { data, isPlaceholderData, isPaused, isError, error, refetch } = useListing(listingId);
  // A cached card lacks the street, the deposit, the description and the photos.
  const query = { data: isPlaceholderData ? undefined : data, isPaused, isError, error, refetch };
  return (
    <QueryView query={query} skeleton={<ListingFormSkeleton />}>
      {(listing) =>
        listing.allowedActions.includes('edit') ? (
          <ListingForm listing={listing} {...formProps} />
        ) : (
          <EditRefusal />
        )
      }
    </QueryView>
  );
}

export function ListingFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const listingId = route.params?.listingId;
  const [formKey, resetForm] = useReducer((key) => key + 1, 0);
  const Form = listingId ? ExistingListingForm : ListingForm;

  function handleSaved(listing) {
    playSuccessHaptic();
    showToast({ message: t(`ownListings.savedAs.${listing.state}`) });
    navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true });
  }

  return (
    <Screen background="surface">
      <ScreenHeader
        title={listingId ? t('listingForm.editTitle') : t('listingForm.newTitle')}
        hasOfflineBanner={false}
      />
      <Form key={formKey} listingId={listingId} onSaved={handleSaved} onDiscarded={resetForm} />
    </Screen>
  );
}
