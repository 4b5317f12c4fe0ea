import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { CreateDocumentResponse } from '../../api/generated/schemas';
import { playSuccessHaptic } from '../../utils/haptics';
import { PROFILE_QUERY_KEY } from '../profile/profileQueries';
import { useUploadQueue } from '../uploads/useUploadQueue';
import { DOCUMENTS_QUERY_KEY } from './documentQueries';

/** Resolves once the profile's meter reflects the change. */
function refreshDocuments(queryClient) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: DOCUMENTS_QUERY_KEY }),
    queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  ]);
}

/** An upload queue whose `details` are `{ kind }`. */
export function useDocumentUploads() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useUploadQueue({
    queueName: 'documents',
    mediaKind: 'document',
    onUploaded: async ({ fileRef }, { kind }) => {
      await api.post('/documents', { data: { kind, fileRef }, schema: CreateDocumentResponse });
      playSuccessHaptic();
      await refreshDocuments(queryClient);
    },
  });
}

export function useDeleteDocument() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (documentId) => api.delete(`/documents/${documentId}`),
    onSuccess: () => {
      // Deletion also removes the document from the applications that share it.
      queryClient.invalidateQueries({ queryKey: ['application'] });
      return refreshDocuments(queryClient);
    },
    meta: { hasInlineError: true },
  });
}
