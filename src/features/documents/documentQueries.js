import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { ListDocumentsResponse } from '../../api/generated/schemas';
import { READABLE_OFFLINE } from '../../api/queryOptions';

export const DOCUMENTS_QUERY_KEY = ['documents'];

/** Its data is the array of all the user's documents, oldest first. */
export function useDocuments() {
  const api = useApi();
  return useQuery({
    ...READABLE_OFFLINE,
    queryKey: DOCUMENTS_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const page = await api.get('/documents', { schema: ListDocumentsResponse, signal });
      return page.results;
    },
  });
}
