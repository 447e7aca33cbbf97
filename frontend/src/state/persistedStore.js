import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { platform } from '../services/platform.js';

// A full device must not break the app: the state still lives in memory.
const tolerantStorage = {
  getItem: (key) => platform.storage.getItem(key),
  setItem: (key, value) => platform.storage.setItem(key, value).catch(console.warn),
  removeItem: (key) => platform.storage.removeItem(key),
};

/**
 * Creates a zustand store that is saved on the device under `store:{name}`. Every field of the
 * zod object `schema` needs a `.catch(default)`, which gives the initial state and replaces a
 * corrupt value. List the store in its subject's `stores` (see subjects.js) so that it is loaded
 * at launch.
 */
export function createPersistedStore(name, schema) {
  return create(
    persist(() => schema.parse({}), {
      name: `store:${name}`,
      version: 1,
      storage: createJSONStorage(() => tolerantStorage),
      merge: (storedState) => schema.parse({ ...storedState }),
      skipHydration: true,
    }),
  );
}
