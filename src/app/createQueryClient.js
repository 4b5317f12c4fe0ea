import { MutationCache, QueryClient } from '@tanstack/react-query';

import { STALE_TIME_MS } from '../api/queryOptions';
import { showToast } from '../components/feedback/Toast';
import { getErrorMessage } from '../i18n/errorMessages';

const MAX_RETRY_COUNT = 1;

/** A failed mutation shows a toast, unless its `meta.hasInlineError` says that its screen does. */
export function createQueryClient(i18n) {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (error, variables, onMutateResult, mutation) => {
        if (mutation.meta?.hasInlineError || error.status === 401) return;
        showToast({ message: getErrorMessage(i18n.t, error), isError: true });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS.short,
        retry: (failureCount, error) => error.isTransient && failureCount < MAX_RETRY_COUNT,
      },
      // An action must fail while offline; the default would send it later, unannounced.
      mutations: { networkMode: 'always' },
    },
  });
}
