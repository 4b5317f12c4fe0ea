import { refetchPageOfRow } from '../api/pagination';
import { isQueryAffectedByEvent } from './eventQueryKeys';

/** Returns the id of the one application that all `events` concern, or else undefined. */
function findChangedApplicationId(events) {
  const ids = new Set(
    events.map((event) => (event.type === 'application.status' ? event.id : event.applicationId)),
  );
  return ids.size === 1 ? [...ids][0] : undefined;
}

/** Invalidating such an inbox would request each of its pages again, one after the other. */
function isLongOpenInbox(query) {
  const { data, fetchStatus } = query.state;
  return (
    query.queryKey[0] === 'inbox' &&
    query.isActive() &&
    fetchStatus === 'idle' &&
    data?.pages.length > 1
  );
}

function refreshQuery(queryClient, query, events) {
  const invalidateQuery = () =>
    queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  const applicationId = findChangedApplicationId(events);
  if (applicationId && isLongOpenInbox(query)) {
    refetchPageOfRow(queryClient, query, applicationId).catch(invalidateQuery);
  } else {
    invalidateQuery();
  }
}

/** Refetches what the server's `events` have made stale. */
export function refreshQueries(queryClient, events) {
  for (const query of queryClient.getQueryCache().getAll()) {
    const queryEvents = events.filter((event) => isQueryAffectedByEvent(query, event));
    if (queryEvents.length > 0) refreshQuery(queryClient, query, queryEvents);
  }
}
