import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { playSuccessHaptic } from '../../utils/haptics';
import { COMMUTE_PLACES_QUERY_KEY, COMMUTES_QUERY_KEY } from './commuteQueries';

/** The mutation settles once the list of places shows the change. */
function usePlaceMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      playSuccessHaptic();
      queryClient.invalidateQueries({ queryKey: COMMUTES_QUERY_KEY });
      return queryClient.invalidateQueries({ queryKey: COMMUTE_PLACES_QUERY_KEY });
    },
    meta: { hasInlineError: true },
  });
}

/** Creates a place when `placeId` is undefined. */
export function useSaveCommutePlace(placeId) {
  const api = useApi();
  return usePlaceMutation((data) =>
    placeId
      ? api.patch(`/commute-places/${placeId}`, { data })
      : api.post('/commute-places', { data }),
  );
}

export function useDeleteCommutePlace() {
  const api = useApi();
  return usePlaceMutation((placeId) => api.delete(`/commute-places/${placeId}`));
}
