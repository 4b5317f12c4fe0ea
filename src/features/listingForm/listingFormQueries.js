import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { CheckListingResponse } from '../../api/generated/schemas';

/** `data` is `{ offer, checks }`: while new checks load, the previous ones keep their own offer. */
export function useOfferChecks(offer) {
  const api = useApi();
  return useQuery({
    queryKey: ['offerChecks', offer],
    queryFn: async ({ signal }) => ({
      offer,
      checks: await api.post('/listings/checks', {
        data: offer,
        schema: CheckListingResponse,
        signal,
      }),
    }),
    placeholderData: keepPreviousData,
  });
}
