import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListCommutePlacesResponse, ListCommutesResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const COMMUTE_PLACES_QUERY_KEY = ['commutePlaces'];
export const COMMUTES_QUERY_KEY = ['commutes'];

export function useCommutePlaces() {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: COMMUTE_PLACES_QUERY_KEY,
    queryFn: ({ signal }) =>
      api.get('/commute-places', { schema: ListCommutePlacesResponse, signal }),
  });
}

export function useCommutes(listingId, { isEnabled }) {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: [...COMMUTES_QUERY_KEY, listingId],
    queryFn: ({ signal }) =>
      api.get(`/listings/${listingId}/commute`, { schema: ListCommutesResponse, signal }),
    enabled: isEnabled,
  });
}
