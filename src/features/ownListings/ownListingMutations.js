import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import {
  CloseListingResponse,
  CreateListingResponse,
  SubmitListingResponse,
  UpdateListingResponse,
} from '../../api/generated/schemas';
import { invalidateQueryRoots } from '../../api/invalidateQueryRoots';
import { mapPageResults } from '../../api/pagination';
import { playSuccessHaptic } from '../../utils/haptics';
import { draftDiscarded } from '../drafts/draftsSlice';
import { getListingQueryKey } from '../listings/listingQueries';
import { getListingDraftKey } from './listingDrafts';
import { filterByState, OWN_LISTINGS_QUERY_KEY } from './ownListingQueries';

// Editing or closing a listing removes it from search, and closing declines its applications.
const AFFECTED_QUERY_ROOTS = [
  'ownListings',
  'listings',
  'listingMap',
  'inbox',
  'application',
  'badges',
];

function updateCachedListings(queryClient, transform) {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: OWN_LISTINGS_QUERY_KEY })) {
    const [, state] = queryKey;
    queryClient.setQueryData(queryKey, (data) =>
      mapPageResults(data, (rows) => filterByState(transform(rows), state)),
    );
  }
}

function storeListing(queryClient, listing) {
  queryClient.setQueryData(getListingQueryKey(listing.id), listing);
  updateCachedListings(queryClient, (rows) =>
    rows.map((row) => (row.id === listing.id ? { ...row, ...listing } : row)),
  );
}

/** The caller shows the error. A refusal refetches too: the cached state may be its cause. */
function useOwnListingMutation({ mutationFn, updateCache = storeListing }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { hasInlineError: true },
    onSuccess: (listing, variables) => updateCache(queryClient, listing, variables),
    onSettled: () => {
      invalidateQueryRoots(queryClient, AFFECTED_QUERY_ROOTS);
    },
  });
}

/** Takes `{ listingId, content }`, and creates the listing when `listingId` is missing. */
export function useSaveOwnListing() {
  const api = useApi();
  return useOwnListingMutation({
    mutationFn: ({ listingId, content }) =>
      listingId
        ? api.patch(`/listings/${listingId}`, { data: content, schema: UpdateListingResponse })
        : api.post('/listings', { data: content, schema: CreateListingResponse }),
  });
}

export function useSubmitListing() {
  const api = useApi();
  return useOwnListingMutation({
    mutationFn: (listingId) =>
      api.post(`/listings/${listingId}/submit`, { schema: SubmitListingResponse }),
  });
}

export function useCloseListing() {
  const api = useApi();
  const dispatch = useDispatch();
  return useOwnListingMutation({
    mutationFn: (listingId) =>
      api.post(`/listings/${listingId}/close`, { schema: CloseListingResponse }),
    updateCache: (queryClient, listing) => {
      playSuccessHaptic();
      dispatch(draftDiscarded(getListingDraftKey(listing.id)));
      storeListing(queryClient, listing);
    },
  });
}

export function useDeleteListing() {
  const api = useApi();
  const dispatch = useDispatch();
  return useOwnListingMutation({
    mutationFn: (listingId) => api.delete(`/listings/${listingId}`),
    updateCache: (queryClient, response, listingId) => {
      dispatch(draftDiscarded(getListingDraftKey(listingId)));
      queryClient.removeQueries({ queryKey: getListingQueryKey(listingId) });
      updateCachedListings(queryClient, (rows) => rows.filter((row) => row.id !== listingId));
    },
  });
}
