import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetApplicationResponse, ListApplicationsResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION, filterLoadedPages, getPageResults } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const APPLICATIONS_QUERY_KEY = ['applications'];

/** The filter value, and the key in a page's `counts`, that stands for every status. */
export const ALL_STATUSES = 'all';

export function getApplicationQueryKey(applicationId) {
  return ['application', applicationId];
}

/** Returns the cached lists below `queryKey`, the most recently loaded first. */
function findCachedLists(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => state.data !== undefined })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ state }) => state.data);
}

/** While `isPlaceholderData` is true, `data` is a row of a list below `listQueryKey`. */
export function useApplicationQueryOptions({ applicationId, listQueryKey }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return queryOptions({
    queryKey: getApplicationQueryKey(applicationId),
    queryFn: ({ signal }) =>
      api.get(`/applications/${applicationId}`, { schema: GetApplicationResponse, signal }),
    placeholderData: () =>
      findCachedLists(queryClient, listQueryKey)
        .flatMap(getPageResults)
        .find((row) => row.id === applicationId),
  });
}

/**
 * An infinite query of applications, filtered by the field and query parameter `filterName`.
 * Returns the query, and the `counts` of every filter value, which stay while a filter loads.
 */
export function useFilteredApplications({ queryKey, path, schema, filterName, filter, options }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const filterParams = filter === ALL_STATUSES ? {} : { [filterName]: filter };
  const getUnfilteredData = () => queryClient.getQueryData([...queryKey, ALL_STATUSES]);
  const query = useInfiniteQuery({
    ...options,
    ...CURSOR_PAGINATION,
    queryKey: [...queryKey, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, { params: { ...filterParams, cursor }, schema, signal }),
    placeholderData: () =>
      filterLoadedPages(getUnfilteredData(), (row) => row[filterName] === filter),
  });
  return { query, counts: (query.data ?? getUnfilteredData())?.pages[0].counts };
}

/** The applications that the user has sent. */
export function useApplications(statusGroup = ALL_STATUSES) {
  return useFilteredApplications({
    queryKey: APPLICATIONS_QUERY_KEY,
    path: '/applications',
    schema: ListApplicationsResponse,
    filterName: 'statusGroup',
    filter: statusGroup,
    options: READABLE_OFFLINE,
  });
}

/** An application that the user has sent. */
export function useApplication(applicationId) {
  const options = useApplicationQueryOptions({
    applicationId,
    listQueryKey: APPLICATIONS_QUERY_KEY,
  });
  return useQuery({ ...READABLE_OFFLINE, ...options });
}
