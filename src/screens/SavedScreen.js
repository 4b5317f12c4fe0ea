import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { SavedListingRow } from '../features/saved/SavedListingRow';
import { useSavedListings } from '../features/saved/savedQueries';
import { useRemoveSavedListing } from '../features/saved/useRemoveSavedListing';

const getEntryKey = (entry) => entry.listingId;

export function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSavedListings();
  const removeSavedListing = useRemoveSavedListing();
  return (
    <Screen>
      <ScreenHeader isTab title={t('tabs.Saved')} />
      <PagedList
        query={query}
        keyExtractor={getEntryKey}
        renderItem={(entry) => (
          <SavedListingRow
            entry={entry}
            onOpen={() => navigation.navigate('ListingDetail', { listingId: entry.listingId })}
            onRemove={() => removeSavedListing(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
            actionLabel={t('search.title')}
            onAction={() => navigation.navigate('Search')}
          />
        }
      />
    </Screen>
  );
}
