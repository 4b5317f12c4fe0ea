import { useQuery } from '@tanstack/react-query';

import { ListListingApplicationsResponse } from '../../api/generated/schemas';
import {
  useApplicationQueryOptions,
  useFilteredApplications,
} from '../applications/applicationQueries';

// Nothing here is readable offline: applicants' data is not stored on the lister's phone.
export const INBOX_QUERY_KEY = ['inbox'];

export function useInbox({ listingId, status }) {
  return useFilteredApplications({
    queryKey: [...INBOX_QUERY_KEY, listingId],
    path: `/listings/${listingId}/applications`,
    schema: ListListingApplicationsResponse,
    filterName: 'status',
    filter: status,
  });
}

export function useReceivedApplication(applicationId) {
  return useQuery(useApplicationQueryOptions({ applicationId, listQueryKey: INBOX_QUERY_KEY }));
}
