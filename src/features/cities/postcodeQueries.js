import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListPostcodePlacesResponse } from '../../api/generated/schemas';
import { STALE_TIME_MS } from '../../api/queryOptions';

/** `data` lists the places of a well-formed `postcode`, and is empty for an unknown one. */
export function usePostcodePlaces({ country, postcode }) {
  const api = useApi();
  return useQuery({
    queryKey: ['postcodePlaces', country, postcode],
    queryFn: ({ signal }) =>
      api.get(`/postcodes/${country}/${postcode}`, { schema: ListPostcodePlacesResponse, signal }),
    select: (page) => page.results,
    enabled: Boolean(postcode),
    staleTime: STALE_TIME_MS.long,
  });
}
