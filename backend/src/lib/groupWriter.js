import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MAX_GROUP_SIZE = 200;

/**
 * Returns `write(services, request)`. Concurrent requests with the same `getGroupKey(request)`
 * share one call of `writeGroup(services, requests)`, and each resolves to its result. A key has
 * one call in progress at a time, while its next group fills. A popular story or poll then holds
 * one database connection, and takes its lock and waits for the disk once per group.
 */
export function createGroupWriter(getGroupKey, writeGroup) {
  const lastGroupsByServices = new WeakMap();

  function openGroup(services, key) {
    const lastGroups = lastGroupsByServices.get(services);
    const group = { requests: [], isOpen: true };

    async function writeAfter(previousGroup) {
      await Promise.allSettled([previousGroup?.result, yieldToEventLoop()]);
      group.isOpen = false;
      try {
        return await writeGroup(services, group.requests);
      } finally {
        if (lastGroups.get(key) === group) lastGroups.delete(key);
      }
    }

    group.result = writeAfter(lastGroups.get(key));
    lastGroups.set(key, group);
    return group;
  }

  return function write(services, request) {
    if (!lastGroupsByServices.has(services)) lastGroupsByServices.set(services, new Map());
    const key = getGroupKey(request);
    const lastGroup = lastGroupsByServices.get(services).get(key);
    const hasRoom = lastGroup?.isOpen && lastGroup.requests.length < MAX_GROUP_SIZE;
    const group = hasRoom ? lastGroup : openGroup(services, key);
    group.requests.push(request);
    return group.result;
  };
}
