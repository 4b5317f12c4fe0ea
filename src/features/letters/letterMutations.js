import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { CreateLetterResponse } from '../../api/generated/schemas';
import { MODEL_TIMEOUT_MS } from '../../api/queryOptions';
import { ACCOUNT_QUERY_KEY } from '../account/accountQueries';
import { useFlushProfileEdits } from '../profile/profileMutations';
import { createLetter } from './letter';
import { letterGenerated } from './letterDraftsSlice';

const getGenerationKey = (listingId) => ['letterGeneration', listingId];

/** Takes the seeker's note, and stores the result in the listing's draft. */
export function useGenerateLetter(listingId) {
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const flushProfileEdits = useFlushProfileEdits();
  const getAccount = () => queryClient.getQueryData(ACCOUNT_QUERY_KEY);
  return useMutation({
    mutationKey: getGenerationKey(listingId),
    mutationFn: async (note) => {
      await flushProfileEdits();
      return api.post('/letters', {
        data: { listingId, seekerNote: note.trim() || null },
        schema: CreateLetterResponse,
        timeout: MODEL_TIMEOUT_MS,
      });
    },
    onMutate: getAccount,
    onSuccess: (response, note, { id: accountId, language }) => {
      // A letter that arrives after sign-out must not reach the next user's drafts.
      if (getAccount()?.id !== accountId) return;
      const letter = createLetter(response, { source: 'ai', language });
      dispatch(letterGenerated({ listingId, letter: { ...letter, sourceNote: note.trim() } }));
      const { remainingQuota } = response;
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, { ...getAccount(), remainingQuota });
    },
    onError: () => {
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
    meta: { hasInlineError: true },
  });
}

/** Also true for a request that started before the sheet was last closed. */
export function useIsGeneratingLetter(listingId) {
  return useIsMutating({ mutationKey: getGenerationKey(listingId) }) > 0;
}
