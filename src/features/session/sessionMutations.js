import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { VerifySignInCodeResponse } from '../../api/generated/schemas';
import { showToast } from '../../components/feedback/Toast';
import { accountDeleted } from './sessionSlice';
import { endSession, startSession } from './sessionThunks';

export function useRequestSignInCode() {
  const api = useApi();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: (email) => api.post('/auth/request-code', { data: { email, language } }),
    meta: { hasInlineError: true },
  });
}

export function useSignIn() {
  const api = useApi();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: (data) => api.post('/auth/verify', { data, schema: VerifySignInCodeResponse }),
    onSuccess: (session) => dispatch(startSession(session)),
    meta: { hasInlineError: true },
  });
}

/** Its variable is the account's id. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: () => api.delete('/account'),
    onSuccess: async (response, userId) => {
      dispatch(accountDeleted(userId));
      await dispatch(endSession());
      showToast({ message: t('settings.accountDeleted') });
    },
    meta: { hasInlineError: true },
  });
}
