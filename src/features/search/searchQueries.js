import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetListingMapResponse, ListListingsResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';
import { useIsOnline } from '../../hooks/useIsOnline';

const getResultsKey = (params) => ['listings', params];
const getPreviewKey = (params) => ['listingsPreview', params];

function fetchListings(api, params, signal) {
  return api.get('/listings', { params, schema: ListListingsResponse, signal });
}

function createResultsOptions(api, params) {
  return {
    ...CURSOR_PAGINATION,
    queryKey: getResultsKey(params),
    queryFn: ({ pageParam: cursor, signal }) => fetchListings(api, { ...params, cursor }, signal),
  };
}

export function useSearchResults(params) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    // The key and the distances of a search around the user would store the user's position.
    ...(params.lat === undefined && READABLE_OFFLINE),
    ...createResultsOptions(api, params),
    initialData: () => {
      const firstPage = queryClient.getQueryData(getPreviewKey(params));
      return firstPage && { pages: [firstPage], pageParams: [null] };
    },
    // Offline, the results of other filters would stay on screen as if they matched.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

/** The first page for filters that are not applied yet. Applying them shows it at once. */
export function useSearchPreview(params, { isEnabled }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPreviewKey(params),
    queryFn: ({ signal }) => fetchListings(api, params, signal),
    enabled: isEnabled,
    gcTime: 0,
    placeholderData: (previousPage) =>
      queryClient.getQueryData(getResultsKey(params))?.pages[0] ?? previousPage,
  });
}

export function useMarkerListings(filterParams, { lat, lng }) {
  const api = useApi();
  const params = { ...filterParams, markerLat: lat, markerLng: lng, sort: 'warmRent' };
  return useInfiniteQuery(createResultsOptions(api, params));
}

export function useListingMap(filterParams, bounds) {
  const api = useApi();
  const params = { ...filterParams, ...bounds };
  return useQuery({
    queryKey: ['listingMap', params],
    queryFn: ({ signal }) =>
      api.get('/listings/map', { params, schema: GetListingMapResponse, signal }),
    placeholderData: keepPreviousData,
  });
}
