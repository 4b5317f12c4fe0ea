import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListBlocksResponse } from '../../api/generated/schemas';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const BLOCKS_QUERY_KEY = ['blocks'];

export function useBlocks() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/blocks', { params: { cursor }, schema: ListBlocksResponse, signal }),
  });
}
