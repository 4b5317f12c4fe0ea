import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import { connectSocket } from './connectSocket';
import { isQueryAffectedByAnyEvent } from './eventQueryKeys';
import { refreshQueries } from './refreshQueries';

// Closing a listing sends one event for each application, and they should cause one refetch.
const EVENT_BATCH_DELAY_MS = 100;

/** Refetches the queries that the server's events make stale, and passes each to `onEvent`. */
export function useLiveUpdates({ token, onEvent, onUnauthorized }) {
  const { apiUrl, WebSocket } = useServices();
  const queryClient = useQueryClient();
  const handleEvent = useEffectEvent(onEvent);
  const handleUnauthorized = useEffectEvent(onUnauthorized);

  useEffect(() => {
    const pendingEvents = [];
    let batchTimer = null;

    const disconnect = connectSocket({
      token,
      openSocket: () => new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`),
      onReady: () => queryClient.invalidateQueries({ predicate: isQueryAffectedByAnyEvent }),
      onEvent: (event) => {
        handleEvent(event);
        pendingEvents.push(event);
        if (pendingEvents.length > 1) return;
        batchTimer = setTimeout(
          () => refreshQueries(queryClient, pendingEvents.splice(0)),
          EVENT_BATCH_DELAY_MS,
        );
      },
      onUnauthorized: () => handleUnauthorized(),
    });

    return () => {
      disconnect();
      clearTimeout(batchTimer);
    };
  }, [apiUrl, WebSocket, queryClient, token]);
}
