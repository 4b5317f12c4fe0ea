import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListOwnListingsResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION, mapPageResults } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const OWN_LISTINGS_QUERY_KEY = ['ownListings'];
export const ALL_STATES = 'all';

export function filterByState(listings, state) {
  return listings.filter((listing) => state === ALL_STATES || listing.state === state);
}

export function useOwnListings(state = ALL_STATES) {
  const api = useApi();
  const queryClient = useQueryClient();

  function getCachedMatches() {
    const data = queryClient.getQueryData([...OWN_LISTINGS_QUERY_KEY, ALL_STATES]);
    const isComplete = data?.pages.at(-1).nextCursor === null;
    return isComplete ? mapPageResults(data, (rows) => filterByState(rows, state)) : undefined;
  }

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...READABLE_OFFLINE,
    queryKey: [...OWN_LISTINGS_QUERY_KEY, state],
    queryFn: ({ pageParam, signal }) =>
      api.get('/account/listings', {
        params: { state: state === ALL_STATES ? undefined : state, cursor: pageParam },
        schema: ListOwnListingsResponse,
        signal,
      }),
    placeholderData: getCachedMatches,
  });
}
