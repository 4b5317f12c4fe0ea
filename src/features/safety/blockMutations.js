import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { CreateBlockResponse } from '../../api/generated/schemas';
import { invalidateQueryRoots } from '../../api/invalidateQueryRoots';
import { playSuccessHaptic } from '../../utils/haptics';

const AFFECTED_QUERY_ROOTS = ['blocks', 'application', 'inbox', 'messages'];

/** The mutation stays pending until the screen has the new state. */
function useBlockMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: playSuccessHaptic,
    onSettled: () => invalidateQueryRoots(queryClient, AFFECTED_QUERY_ROOTS),
  });
}

/** Takes the id of the application whose other party is blocked. The caller shows the error. */
export function useCreateBlock() {
  const api = useApi();
  return useBlockMutation({
    mutationFn: (applicationId) =>
      api.post('/blocks', { data: { applicationId }, schema: CreateBlockResponse }),
    meta: { hasInlineError: true },
  });
}

export function useDeleteBlock() {
  const api = useApi();
  return useBlockMutation({ mutationFn: (blockId) => api.delete(`/blocks/${blockId}`) });
}
