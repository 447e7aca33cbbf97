// Holds the unsent work of members whose token was rejected, until each signs in again.
import { z } from 'zod';
import { createPersistedStore } from './persistedStore.js';

export function createMemberStash(name, valueSchema) {
  const store = createPersistedStore(
    name,
    z.object({ valuesByUserId: z.record(z.string(), valueSchema).catch({}) }),
  );

  function putValue(userId, value) {
    store.setState({ valuesByUserId: { ...store.getState().valuesByUserId, [userId]: value } });
  }

  /** Removes the value of `userId` and returns it, or undefined if there is none. */
  function takeValue(userId) {
    const { [userId]: value, ...valuesByUserId } = store.getState().valuesByUserId;
    store.setState({ valuesByUserId });
    return value;
  }

  return { store, putValue, takeValue };
}
