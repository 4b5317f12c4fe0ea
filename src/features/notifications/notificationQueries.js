import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListNotificationsResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications() {
  const api = useApi();
  return useInfiniteQuery({
    ...READABLE_OFFLINE,
    ...CURSOR_PAGINATION,
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/notifications', { params: { cursor }, schema: ListNotificationsResponse, signal }),
    // Opening an application or a thread elsewhere reads its notification, without an event.
    refetchOnMount: 'always',
  });
}
