export const STALE_TIME_MS = { short: 30_000, long: 10 * 60_000 };

// The server gives up on the language model after 60 seconds, and its refusal must arrive first.
export const MODEL_TIMEOUT_MS = 75_000;

export const OFFLINE_RETENTION_MS = 14 * 24 * 60 * 60_000;

/** Spread into a query whose data must be readable after a cold start without a network. */
export const READABLE_OFFLINE = { meta: { isPersisted: true }, gcTime: OFFLINE_RETENTION_MS };
