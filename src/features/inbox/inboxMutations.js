import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/ApiContext';
import {
  declineApplicationsBodyApplicationIdsMax as MAX_BATCH_SIZE,
  DeclineApplicationsResponse,
} from '../../api/generated/schemas';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  refreshStatusQueries,
  updateCachedRows,
  useUpdateApplication,
} from '../applications/applicationMutations';
import { INBOX_QUERY_KEY } from './inboxQueries';

export function useUpdateReceivedApplication(applicationId) {
  return useUpdateApplication({ applicationId, listQueryKey: INBOX_QUERY_KEY });
}

/** Marks a new application as viewed once the lister has its letter on screen. */
export function useMarkViewed({ data: application, isPlaceholderData }) {
  const isOnline = useIsOnline();
  const { mutate: updateApplication } = useUpdateReceivedApplication(application.id);
  const canMarkViewed = !isPlaceholderData && application.allowedActions.includes('view');

  useEffect(() => {
    if (canMarkViewed && isOnline) updateApplication({ status: 'viewed' });
  }, [canMarkViewed, isOnline, updateApplication]);
}

/** Resolves to the declined ids, which omit applications that were withdrawn in the meantime. */
export function useDeclineApplications(listingId) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function declineApplications({ applicationIds, listerNote }) {
    const declinedIds = [];
    for (let index = 0; index < applicationIds.length; index += MAX_BATCH_SIZE) {
      const result = await api.post(`/listings/${listingId}/applications/decline`, {
        data: { applicationIds: applicationIds.slice(index, index + MAX_BATCH_SIZE), listerNote },
        schema: DeclineApplicationsResponse,
      });
      declinedIds.push(...result.declinedIds);
    }
    return declinedIds;
  }

  return useMutation({
    mutationFn: declineApplications,
    meta: { hasInlineError: true },
    onSuccess: (declinedIds) =>
      updateCachedRows(queryClient, {
        listQueryKey: INBOX_QUERY_KEY,
        applicationIds: declinedIds,
        changes: { status: 'declined', allowedActions: [] },
      }),
    onSettled: (declinedIds, error, { applicationIds }) =>
      refreshStatusQueries(queryClient, applicationIds),
  });
}
