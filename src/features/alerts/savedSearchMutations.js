import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { CreateSavedSearchResponse } from '../../api/generated/schemas';
import { mapPageResults } from '../../api/pagination';
import { SAVED_SEARCHES_QUERY_KEY } from './savedSearchQueries';

function useSavedSearchCache() {
  const queryClient = useQueryClient();
  const queryKey = SAVED_SEARCHES_QUERY_KEY;

  async function updateSearches(transform) {
    // A response in flight would restore the previous list.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (data) => mapPageResults(data, transform));
  }

  function refetchSearches() {
    queryClient.invalidateQueries({ queryKey });
  }

  return { updateSearches, refetchSearches };
}

/** Takes the query parameters of a search. The caller shows the error. */
export function useCreateSavedSearch() {
  const api = useApi();
  const { updateSearches, refetchSearches } = useSavedSearchCache();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (params) =>
      api.post('/saved-searches', { data: params, schema: CreateSavedSearchResponse }),
    onSuccess: (created) =>
      updateSearches((searches) => [created, ...searches.filter(({ id }) => id !== created.id)]),
    onSettled: refetchSearches,
  });
}

export function useSetMailEnabled() {
  const api = useApi();
  const { updateSearches } = useSavedSearchCache();
  const writeSwitch = ({ id, isMailEnabled }) =>
    updateSearches((searches) =>
      searches.map((search) => (search.id === id ? { ...search, isMailEnabled } : search)),
    );
  return useMutation({
    // Requests in one scope run in order, so the server ends in the state of the last tap.
    scope: { id: 'savedSearchMail' },
    mutationFn: ({ id, isMailEnabled }) =>
      api.patch(`/saved-searches/${id}`, { data: { isMailEnabled } }),
    onMutate: writeSwitch,
    onError: (error, { id, isMailEnabled }) => writeSwitch({ id, isMailEnabled: !isMailEnabled }),
  });
}

export function useDeleteSavedSearch() {
  const api = useApi();
  const { updateSearches, refetchSearches } = useSavedSearchCache();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (searchId) => api.delete(`/saved-searches/${searchId}`),
    onSuccess: (data, searchId) =>
      updateSearches((searches) => searches.filter(({ id }) => id !== searchId)),
    onSettled: refetchSearches,
  });
}
