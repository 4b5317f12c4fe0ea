import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/ApiContext';
import { UpdateApplicationResponse } from '../../api/generated/schemas';
import { mapPageResults } from '../../api/pagination';
import { useIsOnline } from '../../hooks/useIsOnline';
import { refreshQueries } from '../../sockets/refreshQueries';
import { BADGES_QUERY_KEY } from '../badges/badgeQueries';
import { APPLICATIONS_QUERY_KEY, getApplicationQueryKey } from './applicationQueries';

/** Merges `changes` into the rows of `applicationIds` in each cached list below `listQueryKey`. */
export function updateCachedRows(queryClient, { listQueryKey, applicationIds, changes }) {
  const updateRow = (row) => (applicationIds.includes(row.id) ? { ...row, ...changes } : row);
  queryClient.setQueriesData({ queryKey: listQueryKey }, (data) =>
    mapPageResults(data, (rows) => rows.map(updateRow)),
  );
}

/** Refetches what the server's event would, because the socket may be disconnected. */
export function refreshStatusQueries(queryClient, applicationIds) {
  refreshQueries(
    queryClient,
    applicationIds.map((id) => ({ type: 'application.status', id })),
  );
}

/** A mutation whose `mutationFn` resolves to the changed application. */
export function useApplicationMutation({
  applicationId,
  listQueryKey = APPLICATIONS_QUERY_KEY,
  mutationFn,
  hasInlineError = true,
}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A reply must not overtake the request that marks the application as viewed.
    scope: { id: `application:${applicationId}` },
    meta: { hasInlineError },
    onSuccess: (application) => {
      const { status, statusGroup, allowedActions, updatedAt, viewing, hasThread } = application;
      const changes = { status, statusGroup, allowedActions, updatedAt, viewing, hasThread };
      queryClient.setQueryData(getApplicationQueryKey(applicationId), application);
      updateCachedRows(queryClient, { listQueryKey, applicationIds: [applicationId], changes });
    },
    // A refusal usually means that the other party has changed the status.
    onSettled: () => refreshStatusQueries(queryClient, [applicationId]),
  });
}

/** Takes `{ status, listerNote }` or `{ sharedDocIds }`. The caller shows a failure. */
export function useUpdateApplication({ applicationId, listQueryKey }) {
  const api = useApi();
  return useApplicationMutation({
    applicationId,
    listQueryKey,
    mutationFn: (data) =>
      api.patch(`/applications/${applicationId}`, { data, schema: UpdateApplicationResponse }),
  });
}

/** Tells the server that the seeker has seen the latest status, while the screen is in front. */
export function useMarkStatusSeen({ id, hasUnseenStatusChange, updatedAt }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markSeen } = useMutation({
    mutationFn: () => api.post(`/applications/${id}/seen`),
    // After a failure the mark stays, and the next visit repeats the request.
    meta: { hasInlineError: true },
    onSuccess: () => {
      const queryKeys = [BADGES_QUERY_KEY, APPLICATIONS_QUERY_KEY, getApplicationQueryKey(id)];
      queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });

  useEffect(() => {
    if (hasUnseenStatusChange && isFocused && isOnline) markSeen();
  }, [hasUnseenStatusChange, updatedAt, isFocused, isOnline, markSeen]);
}
