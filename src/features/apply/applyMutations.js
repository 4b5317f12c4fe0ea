import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { CreateApplicationResponse } from '../../api/generated/schemas';
import { playSuccessHaptic } from '../../utils/haptics';
import { ACCOUNT_QUERY_KEY } from '../account/accountQueries';
import { DOCUMENTS_QUERY_KEY } from '../documents/documentQueries';
import { draftDiscarded } from '../drafts/draftsSlice';
import { letterDraftDiscarded } from '../letters/letterDraftsSlice';
import { getListingQueryKey } from '../listings/listingQueries';
import { useFlushProfileEdits } from '../profile/profileMutations';
import { PROFILE_QUERY_KEY } from '../profile/profileQueries';
import { getSharingDraftKey } from './useDocumentSharing';

/** Takes `{ letter, sharedDocIds }`. The drafts are kept until the server has the application. */
export function useSendApplication(listingId) {
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const flushProfileEdits = useFlushProfileEdits();
  const listingQueryKey = getListingQueryKey(listingId);

  function invalidateQueries(queryKeys) {
    queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  }

  return useMutation({
    mutationFn: async ({ letter, sharedDocIds }) => {
      await flushProfileEdits();
      return api.post('/applications', {
        data: {
          listingId,
          letterDe: letter.text.trim(),
          letterSource: letter.source,
          sharedDocIds,
        },
        schema: CreateApplicationResponse,
      });
    },
    onSuccess: (application) => {
      playSuccessHaptic();
      dispatch(letterDraftDiscarded({ listingId }));
      dispatch(draftDiscarded(getSharingDraftKey(listingId)));
      queryClient.setQueryData(['application', application.id], application);
      queryClient.setQueryData(
        listingQueryKey,
        (listing) => listing && { ...listing, applicationId: application.id },
      );
      invalidateQueries([listingQueryKey, ['applications']]);
    },
    // A refusal means that the listing, account, profile or a document has changed on the server.
    onError: (error) => {
      if (error.isTransient) return;
      invalidateQueries([
        listingQueryKey,
        ACCOUNT_QUERY_KEY,
        PROFILE_QUERY_KEY,
        DOCUMENTS_QUERY_KEY,
      ]);
    },
    meta: { hasInlineError: true },
  });
}
