import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { ApiError } from '../../api/ApiError';
import { useBackgroundRetry } from '../../hooks/useBackgroundRetry';
import { selectNextPendingEdit, selectProfileEdits } from './profileEditsSlice';
import { sendPendingEdits } from './profileEditThunks';

export function useSendPendingEdits() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: () => dispatch(sendPendingEdits()),
    // Mutations of one scope run one after another, so no edit is sent twice or out of order.
    scope: { id: 'profileEdits' },
    meta: { hasInlineError: true },
  });
}

/**
 * Returns the function to await before the server reads the profile for a letter or application.
 * It rejects with an `ApiError` while any edit is unsent or refused.
 */
export function useFlushProfileEdits() {
  const store = useStore();
  const { mutateAsync: sendEdits } = useSendPendingEdits();
  return async function flushProfileEdits() {
    await sendEdits();
    const refusedEdit = selectProfileEdits(store.getState()).find((edit) => edit.refusal);
    if (!refusedEdit) return;
    throw new ApiError({
      code: 'profile_edit_refused',
      status: 409,
      message: `The server refused the edit of section '${refusedEdit.section}'.`,
    });
  };
}

export function useProfileEditSync() {
  const hasPendingEdit = useSelector((state) => Boolean(selectNextPendingEdit(state)));
  useBackgroundRetry(useSendPendingEdits().mutate, { isEnabled: hasPendingEdit });
}
