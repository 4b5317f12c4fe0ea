import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { CreateTranslationResponse, TranslateReplyResponse } from '../../api/generated/schemas';
import { MODEL_TIMEOUT_MS } from '../../api/queryOptions';

// A text's translation does not change, and an automatic retry would double a minute's wait.
const TRANSLATION_OPTIONS = { staleTime: Infinity, retry: false, select: getTranslationText };

function getTranslationText({ translation }) {
  return translation;
}

/** Translates `source` into the account's `language`. `text` is the original that is on screen. */
export function useSourceTranslation({ source, text, language }) {
  const api = useApi();
  return useQuery({
    ...TRANSLATION_OPTIONS,
    queryKey: ['translation', language, source, text],
    queryFn: () =>
      api.post('/translations', {
        data: source,
        schema: CreateTranslationResponse,
        timeout: MODEL_TIMEOUT_MS,
      }),
  });
}

/** Translates an unsent reply into German. */
export function useReplyTranslation({ applicationId, text }) {
  const api = useApi();
  return useQuery({
    ...TRANSLATION_OPTIONS,
    queryKey: ['replyTranslation', applicationId, text],
    queryFn: () =>
      api.post(`/applications/${applicationId}/reply-translation`, {
        data: { text },
        schema: TranslateReplyResponse,
        timeout: MODEL_TIMEOUT_MS,
      }),
  });
}
