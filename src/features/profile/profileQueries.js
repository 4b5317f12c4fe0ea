import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetProfileResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const PROFILE_QUERY_KEY = ['profile'];

/** Returns the profile as the server holds it, without queued edits. */
export function useProfile() {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/profile', { schema: GetProfileResponse, signal }),
  });
}
