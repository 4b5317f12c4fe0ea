import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetOperatorLinksResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE, STALE_TIME_MS } from '../../api/queryOptions';

export function useOperatorLinks() {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: ['operatorLinks'],
    queryFn: ({ signal }) =>
      api.get('/operator-links', { schema: GetOperatorLinksResponse, signal }),
    staleTime: STALE_TIME_MS.long,
  });
}
