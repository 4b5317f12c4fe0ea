import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListReviewQueueResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const REVIEW_QUEUE_QUERY_KEY = ['reviewQueue'];

// No socket event announces a submission or another moderator's decision.
const POLL_INTERVAL_MS = 60_000;

export function useReviewQueue() {
  const api = useApi();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: REVIEW_QUEUE_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/moderation/listings', {
        params: { cursor: pageParam },
        schema: ListReviewQueueResponse,
        signal,
      }),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
