import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListMessagesResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';
import { READABLE_OFFLINE } from '../../api/queryOptions';
import {
  APPLICATIONS_QUERY_KEY,
  getApplicationQueryKey,
  useApplicationQueryOptions,
} from '../applications/applicationQueries';

export function getMessagesQueryKey(applicationId) {
  return ['messages', applicationId];
}

/** Returns the queries of an application and of its messages, for either party. */
export function useThread(applicationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  // Applicants' data is not stored on the lister's phone.
  const isSeeker =
    queryClient.getQueryData(getApplicationQueryKey(applicationId))?.role === 'seeker';
  const storageOptions = isSeeker ? READABLE_OFFLINE : {};

  const applicationQuery = useQuery({
    ...storageOptions,
    ...useApplicationQueryOptions({ applicationId, listQueryKey: APPLICATIONS_QUERY_KEY }),
    // The placeholder is a row of the seeker's list, which has no role.
    select: withDefaultRole,
  });
  const messagesQuery = useInfiniteQuery({
    ...storageOptions,
    ...CURSOR_PAGINATION,
    queryKey: getMessagesQueryKey(applicationId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`/applications/${applicationId}/messages`, {
        params: { cursor },
        schema: ListMessagesResponse,
        signal,
      }),
  });
  return { applicationQuery, messagesQuery };
}

function withDefaultRole(application) {
  return { role: 'seeker', ...application };
}
