import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListSavedListingsResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const SAVED_LISTINGS_QUERY_KEY = ['savedListings'];

export function useSavedListings() {
  const api = useApi();
  return useInfiniteQuery({
    ...READABLE_OFFLINE,
    ...CURSOR_PAGINATION,
    queryKey: SAVED_LISTINGS_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/saved-listings', { params: { cursor }, schema: ListSavedListingsResponse, signal }),
  });
}
