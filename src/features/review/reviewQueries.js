import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListReviewQueueResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const REVIEW_QUEUE_QUERY_KEY = ['reviewQueue'];

/** An infinite query of a moderator's queue, fetched while its screen is focused. */
export function useModerationQueue({ queryKey, path, schema }) {
  const api = useApi();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(path, { params: { cursor }, schema, signal }),
    enabled: isFocused,
  });
}

export function useReviewQueue() {
  return useModerationQueue({
    queryKey: REVIEW_QUEUE_QUERY_KEY,
    path: '/moderation/listings',
    schema: ListReviewQueueResponse,
  });
}
