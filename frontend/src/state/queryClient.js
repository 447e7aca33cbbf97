// The one query cache. A query with `meta: { persist: true }` is also saved on the device, under
// its own storage key, because Android cannot read a stored value above about 1 MB. It
// needs a schema in persistedQuerySchemas.js.
import { hashKey, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { platform } from '../services/platform.js';
import { isValidQueryData } from './persistedQuerySchemas.js';

const STORAGE_PREFIX = 'query';
const CACHE_FORMAT_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE_MS,
      gcTime: Infinity,
      // An offline request fails at once instead of pausing, so a screen never waits forever.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

// The persister deletes an entry for which this throws.
function deserializeQuery(json) {
  const query = JSON.parse(json);
  if (!isValidQueryData(query.queryKey, query.state.data)) {
    throw new Error(`The saved query ${query.queryHash} does not match its schema.`);
  }
  return query;
}

const persister = createQueryPersister({
  prefix: STORAGE_PREFIX,
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  deserialize: deserializeQuery,
  storage: {
    getItem: (key) => platform.storage.getItem(key),
    setItem: (key, value) => platform.storage.setItem(key, value).catch(console.warn),
    removeItem: (key) => platform.storage.removeItem(key),
    async entries() {
      const { storage } = platform;
      return Object.entries(await storage.getMany(await storage.getAllKeys()));
    },
  },
});

export function persistQuery(queryKey) {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  return query && persister.persistQuery(query);
}

export function deletePersistedQuery(queryKey) {
  return platform.storage.removeItem(`${STORAGE_PREFIX}-${hashKey(queryKey)}`).catch(console.warn);
}

export async function restorePersistedQueries() {
  await persister.restoreQueries(queryClient).catch(console.warn);
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.meta?.persist) persister.persistQuery(query);
  });
}
