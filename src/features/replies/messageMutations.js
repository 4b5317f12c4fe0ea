import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { CreateMessageResponse } from '../../api/generated/schemas';
import { getPageResults } from '../../api/pagination';
import { useIsOnline } from '../../hooks/useIsOnline';
import { refreshQueries } from '../../sockets/refreshQueries';
import { getMessagesQueryKey } from './threadQueries';
import { unsentMessageAdded, unsentMessageRemoved } from './unsentMessagesSlice';

const SEND_MUTATION_KEY = ['sendMessage'];

function prependMessage(data, message) {
  if (!data || getPageResults(data).some(({ id }) => id === message.id)) return data;
  const [firstPage, ...otherPages] = data.pages;
  const results = [message, ...firstPage.results];
  return { ...data, pages: [{ ...firstPage, results }, ...otherPages] };
}

/** Takes `{ clientId, text }`. A retry repeats the `clientId`, so it creates no duplicate. */
export function useSendMessage(applicationId) {
  const api = useApi();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const queryKey = getMessagesQueryKey(applicationId);
  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: (data) =>
      api.post(`/applications/${applicationId}/messages`, { data, schema: CreateMessageResponse }),
    // Messages must arrive in the order in which they were written.
    scope: { id: `messages:${applicationId}` },
    meta: { hasInlineError: true },
    onMutate: (message) => dispatch(unsentMessageAdded({ applicationId, ...message })),
    onSuccess: (message) => {
      queryClient.setQueryData(queryKey, (data) => prependMessage(data, message));
      dispatch(unsentMessageRemoved(message.clientId));
    },
    // A refusal can mean that the thread has closed, and a timeout that the message did arrive.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

/** Returns the state of the latest attempt since the app started, or undefined. */
export function useSendAttempt(clientId) {
  const predicate = ({ state }) => state.variables?.clientId === clientId;
  return useMutationState({ filters: { mutationKey: SEND_MUTATION_KEY, predicate } }).at(-1);
}

/** Marks the displayed `messages` as read, while the screen is in front. */
export function useMarkMessagesRead({ applicationId, messages }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  // On Android, events keep arriving while the app is in the background.
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isDisplayed = isScreenFocused && isAppActive;
  const isOnline = useIsOnline();
  const lastUnreadId = messages.find(({ isUnread }) => isUnread)?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: (lastMessageId) =>
      api.post(`/applications/${applicationId}/messages/read`, { data: { lastMessageId } }),
    // After a failure the counts stay, and the next visit repeats the request.
    meta: { hasInlineError: true },
    onSuccess: () => refreshQueries(queryClient, [{ type: 'message.new', applicationId }]),
  });

  useEffect(() => {
    if (lastUnreadId && isDisplayed && isOnline) markRead(lastUnreadId);
  }, [lastUnreadId, isDisplayed, isOnline, markRead]);
}
