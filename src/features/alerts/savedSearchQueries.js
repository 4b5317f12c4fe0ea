import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListSavedSearchesResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const SAVED_SEARCHES_QUERY_KEY = ['savedSearches'];

/** The server sends one page, which also holds `maxSearchCount`. */
export function useSavedSearches() {
  const api = useApi();
  return useInfiniteQuery({
    ...READABLE_OFFLINE,
    ...CURSOR_PAGINATION,
    queryKey: SAVED_SEARCHES_QUERY_KEY,
    queryFn: ({ signal }) =>
      api.get('/saved-searches', { schema: ListSavedSearchesResponse, signal }),
  });
}
