import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { mapPageResults } from '../../api/pagination';
import { BADGES_QUERY_KEY } from '../badges/badgeQueries';
import { NOTIFICATIONS_QUERY_KEY } from './notificationQueries';

function useReadMutation({ isAffected, ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: (data, notificationId) => {
      const markRead = (row) => (isAffected(row, notificationId) ? { ...row, isRead: true } : row);
      queryClient.setQueryData(NOTIFICATIONS_QUERY_KEY, (list) =>
        mapPageResults(list, (rows) => rows.map(markRead)),
      );
      // A list that was in flight during the request can hold the previous state.
      if (queryClient.isFetching({ queryKey: NOTIFICATIONS_QUERY_KEY })) {
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
      }
      queryClient.invalidateQueries({ queryKey: BADGES_QUERY_KEY });
    },
  });
}

export function useMarkNotificationRead() {
  const api = useApi();
  return useReadMutation({
    mutationFn: (notificationId) => api.post(`/notifications/${notificationId}/read`),
    isAffected: (row, notificationId) => row.id === notificationId,
    // After a failure the row stays unread, which needs no message on the subject's screen.
    meta: { hasInlineError: true },
  });
}

/** Takes the id of the newest notification on screen. */
export function useMarkAllNotificationsRead() {
  const api = useApi();
  return useReadMutation({
    mutationFn: (newestId) => api.post('/notifications/read', { data: { newestId } }),
    isAffected: (row, newestId) => Number(row.id) <= Number(newestId),
  });
}
