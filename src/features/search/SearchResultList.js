import { useScrollToTop } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Text } from '../../components/Text';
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
  if (query.isLoading || query.isPlaceholderData) {
    return (
      <SkeletonGroup className="py-1">
        <Skeleton className="h-3.5 w-24 rounded" />
      </SkeletonGroup>
    );
  }
  if (!query.data) return null;
  return (
    <Text variant="label" aria-live="polite">
      {t('search.homeCount', getCountValues(query.data.pages[0]))}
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

/**
 * `header` scrolls away with the results, and `action` sits beside their count. `onOpenListing`
 * must be stable between renders.
 */
export function SearchResultList({ search, header, action, onOpenListing }) {
  const params = buildListParams(search);
  const paramsKey = hashKey([params]);
  const query = useSearchResults(params);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // The map and a saved search change the parameters while the list is scrolled.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [paramsKey]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-gutter pt-1">
            <View className="min-h-touch grow justify-center">
              <ResultCount query={query} />
              <SortButton search={search} />
            </View>
            {action}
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
