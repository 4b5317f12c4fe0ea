import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetReviewSignalsResponse } from '../../api/generated/schemas';

/** The key holds the revision, so that an edit never shows with the earlier text's signals. */
export function useReviewSignals({ id, revision }) {
  const api = useApi();
  return useQuery({
    queryKey: ['reviewSignals', id, revision],
    queryFn: ({ signal }) =>
      api.get(`/moderation/listings/${id}/signals`, { schema: GetReviewSignalsResponse, signal }),
  });
}
