// A persisted store with one record per owner: the guest, or a member. Only the current owner's
// record is visible. A member whose token was rejected finds theirs again at the next sign-in.
import { z } from 'zod';
import { createPersistedStore } from './persistedStore.js';
import { getMember, useMember } from './session.js';

const GUEST_ID = 'guest';

export const getOwnerId = () => getMember()?.id ?? GUEST_ID;

export function omitKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
}

const hasPendingChanges = (record) => Object.keys(record.pending).length > 0;

/** `recordSchema` is a zod object whose field `pending` maps keys to the unsent changes. */
export function createOwnerStore(name, recordSchema) {
  const emptyRecord = recordSchema.parse({});
  const useStore = createPersistedStore(
    name,
    z.object({ records: z.record(z.string(), recordSchema).catch({}) }),
  );

  const getRecord = () => useStore.getState().records[getOwnerId()] ?? emptyRecord;

  function useRecord(selector) {
    const ownerId = useMember()?.id ?? GUEST_ID;
    return useStore(({ records }) => selector(records[ownerId] ?? emptyRecord));
  }

  function updateRecord(fields) {
    const record = { ...getRecord(), ...fields };
    useStore.setState(({ records }) => ({ records: { ...records, [getOwnerId()]: record } }));
  }

  /** If a member is signed in, removes the guest's record and returns it. */
  function takeGuestRecord() {
    const { records } = useStore.getState();
    if (!getMember() || !records[GUEST_ID]) return null;
    useStore.setState({ records: omitKeys(records, [GUEST_ID]) });
    return records[GUEST_ID];
  }

  /** Removes the member's record. Of other owners, only the unsent changes remain. */
  function clearMemberData() {
    const unsentEntries = Object.entries(useStore.getState().records)
      .filter(([ownerId, record]) => ownerId !== getMember()?.id && hasPendingChanges(record))
      .map(([ownerId, { pending }]) => [ownerId, { ...emptyRecord, pending }]);
    useStore.setState({ records: Object.fromEntries(unsentEntries) });
  }

  return {
    getRecord,
    useRecord,
    updateRecord,
    takeGuestRecord,
    subscribe: useStore.subscribe,
    subjectHooks: {
      stores: [useStore],
      hasUnsentChanges: () => hasPendingChanges(getRecord()),
      clearMemberData,
    },
  };
}
