/** The first part of each query key that an event makes stale. */
const QUERY_KEY_ROOTS = {
  'account.suspended': ['account', 'ownListings', 'listing'],
  'application.new': ['inbox', 'ownListings', 'badges'],
  'application.status': [
    'application',
    'applications',
    'inbox',
    'ownListings',
    'listing',
    'badges',
    'messages',
  ],
  'notification.new': ['notifications', 'badges'],
  'message.new': [
    'messages',
    'notifications',
    'application',
    'applications',
    'inbox',
    'ownListings',
    'badges',
  ],
  'listing.state': ['ownListings', 'listing'],
  'moderation.queue': ['reviewQueue', 'reportQueue'],
};

const ALL_QUERY_KEY_ROOTS = Object.values(QUERY_KEY_ROOTS).flat();

/** A newer server may send an event type that this version does not know. */
export function isQueryAffectedByEvent(query, event) {
  return QUERY_KEY_ROOTS[event.type]?.includes(query.queryKey[0]) ?? false;
}

export function isQueryAffectedByAnyEvent(query) {
  return ALL_QUERY_KEY_ROOTS.includes(query.queryKey[0]);
}
