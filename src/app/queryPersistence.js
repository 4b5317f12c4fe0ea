import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import Constants from 'expo-constants';

import { OFFLINE_RETENTION_MS } from '../api/queryOptions';

// Android cannot read back a stored value above 2 MB, so the cache is trimmed when it is written.
const MAX_PAGE_COUNT = 3;
const MAX_QUERY_COUNTS = { list: 4, item: 30 };

const isList = (query) => Boolean(query.state.data.pages);

function trimPages(query) {
  if (!isList(query)) return query;
  const data = {
    pages: query.state.data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: query.state.data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

/** Keeps the most recently updated queries of each resource, which is the first part of the key. */
function selectRecentQueries(queries) {
  const counts = new Map();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const kind = isList(query) ? 'list' : 'item';
      const group = `${query.queryKey[0]}:${kind}`;
      counts.set(group, (counts.get(group) ?? 0) + 1);
      return counts.get(group) <= MAX_QUERY_COUNTS[kind];
    });
}

function serializeClient(client) {
  const queries = selectRecentQueries(client.clientState.queries).map(trimPages);
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'bleibe.queryCache',
      serialize: serializeClient,
    }),
    maxAge: OFFLINE_RETENTION_MS,
    // Another version of the app may expect other response fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_RETENTION_MS } } },
  };
}
