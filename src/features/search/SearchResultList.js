import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Text } from '../../components/Text';
import { colors } from '../../styles/tokens';
import { ListingCard, ListingCardsSkeleton } from '../listings/ListingCard';
import { SaveButton } from '../saved/SaveButton';
import { buildListParams, getActiveFilterNames } from './searchParams';
import { useSearchResults } from './searchQueries';
import { SortButton } from './SortButton';
import { useResultCountValues } from './useResultCountValues';

const SearchResult = memo(function SearchResult({ listing, onOpen }) {
  return (
    <ListingCard
      listing={listing}
      onPress={() => onOpen(listing.id)}
      action={<SaveButton listing={listing} />}
    />
  );
});

function ResultCount({ query }) {
  const { t } = useTranslation();
  const getCountValues = useResultCountValues();
  if (query.isPlaceholderData) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />;
  }
  return (
    <Text variant="label" aria-live="polite" className="shrink">
      {query.data && t('search.homeCount', getCountValues(query.data.pages[0]))}
    </Text>
  );
}

function NoMatches({ search }) {
  const { t } = useTranslation();
  const { filters, origin, resetFilters, clearLocation } = search;
  let action = null;
  if (getActiveFilterNames(filters).length > 0) {
    action = { actionLabel: t('search.resetFilters'), onAction: resetFilters };
  } else if (origin || filters.country) {
    action = { actionLabel: t('search.everywhere'), onAction: clearLocation };
  }
  return <EmptyState icon="magnify" message={t('search.noMatches')} {...action} />;
}

/** `header` scrolls away with the results. `onOpenListing` must be stable between renders. */
export function SearchResultList({ search, header, onOpenListing }) {
  const query = useSearchResults(buildListParams(search));
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <PagedList
      ref={listRef}
      query={query}
      header={
        <>
          {header}
          <View className="-mb-2.5 flex-row items-center justify-between gap-gap px-gutter">
            <ResultCount query={query} />
            <SortButton search={search} />
          </View>
        </>
      }
      renderItem={(listing) => <SearchResult listing={listing} onOpen={onOpenListing} />}
      skeleton={<ListingCardsSkeleton />}
      emptyState={<NoMatches search={search} />}
      bottomClassName="pb-20"
    />
  );
}
