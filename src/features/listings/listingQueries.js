import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetListingResponse } from '../../api/generated/schemas';
import { getPageResults } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';

// The key roots of the infinite queries that hold cards, and how to read the card from a result.
const CARD_READERS = {
  listings: (card) => card,
  ownListings: (card) => card,
  reviewQueue: (card) => card,
  savedListings: (entry) => entry.listing,
};

export function getListingQueryKey(listingId) {
  return ['listing', listingId];
}

function findCachedCard(queryClient, listingId) {
  return queryClient
    .getQueryCache()
    .findAll({
      predicate: ({ queryKey, state }) => queryKey[0] in CARD_READERS && state.data?.pages,
    })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) => getPageResults(state.data).map(CARD_READERS[queryKey[0]]))
    .find((card) => card?.id === listingId);
}

/** While `isPlaceholderData` is true, `data` is a cached card and lacks the detail's fields. */
export function useListing(listingId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: getListingQueryKey(listingId),
    queryFn: ({ signal }) =>
      api.get(`/listings/${listingId}`, { schema: GetListingResponse, signal }),
    placeholderData: () => findCachedCard(queryClient, listingId),
  });
}
