import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ApproveListingResponse, RejectListingResponse } from '../../api/generated/schemas';
import { invalidateQueryRoots } from '../../api/invalidateQueryRoots';
import { mapPageResults } from '../../api/pagination';
import { playSuccessHaptic } from '../../utils/haptics';
import { getListingQueryKey } from '../listings/listingQueries';
import { REVIEW_QUEUE_QUERY_KEY } from './reviewQueries';

const AFFECTED_QUERY_ROOTS = ['reviewQueue', 'listings', 'listingMap'];

/** The caller shows the error. After a conflict the listing is loaded again. */
function useDecision({ listingId, action, schema }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const listingQueryKey = getListingQueryKey(listingId);
  return useMutation({
    mutationFn: (data) => api.post(`/moderation/listings/${listingId}/${action}`, { data, schema }),
    meta: { hasInlineError: true },
    onSuccess: (listing) => {
      playSuccessHaptic();
      queryClient.setQueryData(listingQueryKey, listing);
      queryClient.setQueryData(REVIEW_QUEUE_QUERY_KEY, (data) =>
        mapPageResults(data, (items) => items.filter((item) => item.id !== listingId)),
      );
    },
    onError: (error) => {
      if (error.isPermanent) queryClient.invalidateQueries({ queryKey: listingQueryKey });
    },
    onSettled: () => {
      invalidateQueryRoots(queryClient, AFFECTED_QUERY_ROOTS);
    },
  });
}

/** Takes `{ revision }`. */
export function useApproveListing(listingId) {
  return useDecision({ listingId, action: 'approve', schema: ApproveListingResponse });
}

/** Takes `{ revision, reason }`. */
export function useRejectListing(listingId) {
  return useDecision({ listingId, action: 'reject', schema: RejectListingResponse });
}
