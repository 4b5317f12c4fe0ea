import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectUnsentMessages, unsentMessageRemoved } from './unsentMessagesSlice';

/** Returns the thread's unsent messages, the newest first. Drops any that is among `messages`. */
export function useUnsentMessages({ applicationId, messages }) {
  const dispatch = useDispatch();
  const storedMessages = useSelector(selectUnsentMessages);
  const sentClientIds = useMemo(
    () => new Set(messages.filter(({ isOwn }) => isOwn).map(({ clientId }) => clientId)),
    [messages],
  );

  // The server can store a message although its response is lost.
  useEffect(() => {
    storedMessages
      .filter(({ clientId }) => sentClientIds.has(clientId))
      .forEach(({ clientId }) => dispatch(unsentMessageRemoved(clientId)));
  }, [storedMessages, sentClientIds, dispatch]);

  return storedMessages.filter(
    (message) => message.applicationId === applicationId && !sentClientIds.has(message.clientId),
  );
}
