import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetAccountResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/account', { schema: GetAccountResponse, signal }),
  });
}
