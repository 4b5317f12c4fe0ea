import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { GetStandardLetterResponse } from '../../api/generated/schemas';

export function useStandardLetter(listingId, { isEnabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['standardLetter', listingId],
    queryFn: ({ signal }) =>
      api.get(`/listings/${listingId}/standard-letter`, {
        schema: GetStandardLetterResponse,
        signal,
      }),
    enabled: isEnabled,
  });
}
