import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import { connectSocket } from './connectSocket';
import { isQueryAffectedByAnyEvent, isQueryAffectedByEvent } from './eventQueryKeys';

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

    function invalidateAffectedQueries() {
      const events = pendingEvents.splice(0);
      queryClient.invalidateQueries({
        predicate: (query) => events.some((event) => isQueryAffectedByEvent(query, event)),
      });
    }

    const disconnect = connectSocket({
      token,
      openSocket: () => new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`),
      onReady: () => queryClient.invalidateQueries({ predicate: isQueryAffectedByAnyEvent }),
      onEvent: (event) => {
        handleEvent(event);
        pendingEvents.push(event);
        if (pendingEvents.length > 1) return;
        batchTimer = setTimeout(invalidateAffectedQueries, EVENT_BATCH_DELAY_MS);
      },
      onUnauthorized: () => handleUnauthorized(),
    });

    return () => {
      disconnect();
      clearTimeout(batchTimer);
    };
  }, [apiUrl, WebSocket, queryClient, token]);
}
