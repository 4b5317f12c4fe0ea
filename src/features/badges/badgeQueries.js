import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetBadgesResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const BADGES_QUERY_KEY = ['badges'];

export function useBadges() {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: BADGES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/badges', { schema: GetBadgesResponse, signal }),
  });
}
