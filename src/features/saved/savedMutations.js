import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { mapPageResults } from '../../api/pagination';
import { getListingQueryKey } from '../listings/listingQueries';
import { SAVED_LISTINGS_QUERY_KEY } from './savedQueries';

const MUTATION_KEY = ['setListingSaved'];

/** Keeps `dataUpdatedAt`, because changing one flag does not make the rest of the data fresh. */
function patchQueries(queryClient, queryKey, transform) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (!data) continue;
    queryClient.setQueryData(query.queryKey, transform(data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

function updateSavedEntries(data, { listingId, listing, isSaved }) {
  const { pages, pageParams } = mapPageResults(data, (entries) =>
    entries.filter((entry) => entry.listingId !== listingId),
  );
  if (!isSaved) return { pages, pageParams };
  const entry = {
    listingId,
    isAvailable: Boolean(listing?.isAvailable),
    // This list is stored on the device, and a distance would reveal the user's position.
    listing: listing && { ...listing, isSaved, distanceKm: null },
  };
  const [firstPage, ...laterPages] = pages;
  const results = [entry, ...firstPage.results];
  return { pages: [{ ...firstPage, results }, ...laterPages], pageParams };
}

function writeSavedState(queryClient, change) {
  const { listingId, isSaved } = change;
  const updateCard = (card) => (card.id === listingId ? { ...card, isSaved } : card);
  patchQueries(queryClient, getListingQueryKey(listingId), updateCard);
  patchQueries(queryClient, ['listings'], (data) =>
    mapPageResults(data, (cards) => cards.map(updateCard)),
  );
  patchQueries(queryClient, SAVED_LISTINGS_QUERY_KEY, (data) => updateSavedEntries(data, change));
}

/**
 * Takes `{ listingId, listing, isSaved }` and shows the change in every cached query at once.
 * `listing` is null for a saved listing whose content is no longer visible.
 */
export function useSetListingSaved() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isLastPendingChange = () => queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Requests in one scope run in order, so the server ends in the state of the last tap.
    scope: { id: 'savedListings' },
    mutationFn: ({ listingId, isSaved }) =>
      (isSaved ? api.put : api.delete)(`/saved-listings/${listingId}`),
    onMutate: (change) => writeSavedState(queryClient, change),
    onError: (error, change) =>
      writeSavedState(queryClient, { ...change, isSaved: !change.isSaved }),
    onSettled: (data, error, change) => {
      if (!isLastPendingChange()) return;
      // A response that was in flight during the tap can have restored the previous state.
      if (!error) writeSavedState(queryClient, change);
      queryClient.invalidateQueries({ queryKey: SAVED_LISTINGS_QUERY_KEY });
    },
  });
}
