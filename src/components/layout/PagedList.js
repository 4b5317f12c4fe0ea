import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getPageResults } from '../../api/pagination';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors } from '../../styles/tokens';
import { BrandRefreshControl } from '../feedback/BrandRefreshControl';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { QueryView } from '../feedback/QueryView';
import { RowsSkeleton } from '../feedback/Skeleton';

const getItemId = (item) => item.id;

export function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <ActivityIndicator color={colors.brand} className="p-4" />;
  if (!query.isFetchNextPageError) return null;
  return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} className="m-gutter" />;
}

/**
 * Renders an infinite query with pull to refresh, endless scroll and its loading, error, offline
 * and empty states. `renderItem` takes the item. Other props go to `FlashList`.
 */
export function PagedList({
  query,
  renderItem,
  header,
  emptyState,
  skeleton = <RowsSkeleton />,
  bottomClassName = 'pb-gutter',
  ...listProps
}) {
  const items = useMemo(() => getPageResults(query.data), [query.data]);
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isPlaceholderData) query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={({ item }) => <View className="px-gutter pt-gap">{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        <View className={bottomClassName} style={{ marginBottom: bottomInset }}>
          <NextPageStatus query={query} />
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      refreshControl={<BrandRefreshControl {...refreshProps} />}
      // A new first row must appear on screen, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
