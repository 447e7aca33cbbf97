import DataLoader from 'dataloader';

/**
 * Returns `load(services, key)`. Calls made in one turn of the event loop, which under load come
 * from many requests, share one call of `loadBatch(services, keys)`. That returns one value per
 * key, in order. Nothing is cached.
 */
export function createBatchLoader(loadBatch) {
  const loadersByServices = new WeakMap();
  return function load(services, key) {
    if (!loadersByServices.has(services)) {
      const options = { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate };
      loadersByServices.set(services, new DataLoader((keys) => loadBatch(services, keys), options));
    }
    return loadersByServices.get(services).load(key);
  };
}

/**
 * Returns `write(services, request)`. Concurrent requests with the same `getGroupKey(request)`
 * share one call of `writeGroup(services, requests)`, and each resolves to its result. Writes to
 * one counter row then take its lock, and wait for the disk, once per group.
 */
export function createGroupWriter(getGroupKey, writeGroup) {
  return createBatchLoader(async (services, requests) => {
    const resultsByKey = new Map();
    for (const key of new Set(requests.map(getGroupKey))) {
      const group = requests.filter((request) => getGroupKey(request) === key);
      resultsByKey.set(key, writeGroup(services, group));
    }
    return requests.map((request) => resultsByKey.get(getGroupKey(request)));
  });
}
