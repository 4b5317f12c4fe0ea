import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetReviewSignalsResponse, ListReportQueueResponse } from '../../api/generated/schemas';
import { useModerationQueue } from '../review/reviewQueries';

export const REPORT_QUEUE_QUERY_KEY = ['reportQueue'];

export function useReportQueue() {
  return useModerationQueue({
    queryKey: REPORT_QUEUE_QUERY_KEY,
    path: '/moderation/reports',
    schema: ListReportQueueResponse,
  });
}

/** The key holds the revision, so that an edit never shows with the earlier text's signals. */
export function useReviewSignals({ id, revision }) {
  const api = useApi();
  return useQuery({
    queryKey: ['reviewSignals', id, revision],
    queryFn: ({ signal }) =>
      api.get(`/moderation/listings/${id}/signals`, { schema: GetReviewSignalsResponse, signal }),
  });
}
