import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { SavedListingRow } from './SavedListingRow';
import { useSavedListings } from './savedQueries';
import { useRemoveSavedListing } from './useRemoveSavedListing';

const getEntryKey = (entry) => entry.listingId;

export function SavedListingList({ onOpenListing, onSearch }) {
  const { t } = useTranslation();
  const query = useSavedListings();
  const removeSavedListing = useRemoveSavedListing();
  return (
    <PagedList
      query={query}
      keyExtractor={getEntryKey}
      renderItem={(entry) => (
        <SavedListingRow
          entry={entry}
          onOpen={() => onOpenListing(entry.listingId)}
          onRemove={() => removeSavedListing(entry)}
        />
      )}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          actionLabel={t('search.title')}
          onAction={onSearch}
        />
      }
    />
  );
}
