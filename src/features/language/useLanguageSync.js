import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/ApiContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../account/accountQueries';

/** Copies the app's language to the account, which decides that of mail and translated letters. */
export function useLanguageSync() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { language } = useTranslation().i18n;
  const accountLanguage = useAccount().data?.language;
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (code) => api.patch('/account', { data: { language: code } }),
    // City names and letter translations in any response follow the account's language.
    onSuccess: () => queryClient.invalidateQueries(),
    scope: { id: 'language' },
    meta: { hasInlineError: true },
  });

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) saveLanguage(language);
  }, [isOnline, accountLanguage, language, saveLanguage]);
}
