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
