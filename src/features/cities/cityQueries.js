import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListCitiesResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE, STALE_TIME_MS } from '../../api/queryOptions';

/** An empty `searchText` gives the largest cities. */
export function useCities({ searchText, country }) {
  const api = useApi();
  const params = { query: searchText, country };
  return useQuery({
    ...(searchText === '' && READABLE_OFFLINE),
    queryKey: ['cities', params],
    queryFn: ({ signal }) => api.get('/cities', { params, schema: ListCitiesResponse, signal }),
    staleTime: STALE_TIME_MS.long,
    placeholderData: keepPreviousData,
  });
}
