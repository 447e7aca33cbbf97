// Today's pack, the reader's position in it, and the streak. A completion counts on the device at
// once, and is sent when there is a connection.
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { computeStreak } from '@sarsarti/rules/streak.js';
import { fetchStreak, fetchTodayPack, putCompletion } from '../services/api/packs.js';
import { createSerialTask } from '../utils/serialTask.js';
import { getNowMs, useToday } from './clock.js';
import { isOffline } from './connectivity.js';
import { createOwnerStore, getOwnerId, omitKeys } from './ownerStore.js';
import { queryClient } from './queryClient.js';
import { retainStories } from './stories/offlineStories.js';
import { cacheStoryList } from './stories/storyCache.js';

// The completion is too late, names no pack, or comes from a suspended member.
const PERMANENT_ERROR_CODES = ['invalid_input', 'not_found', 'account_suspended'];
// The device can reach midnight a few seconds before the server does.
const OUTDATED_PACK_RETRY_MS = 5000;

const { getRecord, useRecord, updateRecord, takeGuestRecord, subjectHooks } = createOwnerStore(
  'pack',
  z.object({
    syncedDates: z.array(z.iso.date()).catch([]),
    // Maps the date of a pack to the time at which it was completed.
    pending: z.record(z.iso.date(), z.iso.datetime()).catch({}),
    position: z.object({ date: z.string(), storyId: z.string() }).nullable().catch(null),
  }),
);

const PACK_QUERY = {
  queryKey: ['pack'],
  async queryFn() {
    const pack = await cacheStoryList(fetchTodayPack());
    retainStories('pack', pack.storyIds);
    return pack;
  },
  staleTime: 0,
  meta: { persist: true },
};

const listCompletedDates = ({ syncedDates, pending }) => [...syncedDates, ...Object.keys(pending)];

/** Returns the server's streak, whether or not the completion counted. */
async function sendCompletion(date, completedAt) {
  try {
    return await putCompletion(date, completedAt);
  } catch (error) {
    if (PERMANENT_ERROR_CODES.includes(error.code)) return fetchStreak();
    throw error;
  }
}

const syncCompletions = createSerialTask(async () => {
  const ownerId = getOwnerId();
  const unsentEntries = Object.entries(getRecord().pending);
  do {
    const [date, completedAt] = unsentEntries.shift() ?? [];
    const { completedDates } = await (date ? sendCompletion(date, completedAt) : fetchStreak());
    if (getOwnerId() !== ownerId) return;
    updateRecord({ syncedDates: completedDates, pending: omitKeys(getRecord().pending, [date]) });
  } while (unsentEntries.length > 0);
});

// Mirrors the server, which moves the guest's completions to the member at sign-in.
function mergeGuestRecord() {
  const guestRecord = takeGuestRecord();
  if (!guestRecord) return;
  const { syncedDates, pending, position } = getRecord();
  updateRecord({
    syncedDates: [...guestRecord.syncedDates, ...syncedDates],
    pending: { ...guestRecord.pending, ...pending },
    position: guestRecord.position ?? position,
  });
}

/** Marks the pack of `date` as read. Completing it again changes nothing. */
export function completePack(date) {
  updateRecord({ position: null });
  if (listCompletedDates(getRecord()).includes(date)) return;
  updateRecord({ pending: { ...getRecord().pending, [date]: new Date(getNowMs()).toISOString() } });
  // A completion that fails stays pending, and goes with the next sync.
  if (!isOffline()) syncCompletions().catch(() => {});
}

export const savePackPosition = (date, storyId) => updateRecord({ position: { date, storyId } });

/** Returns the index in `storyIds` at which the reader left the pack of `date`. */
export function getResumeIndex(date, storyIds) {
  const { position } = getRecord();
  return position?.date === date ? Math.max(storyIds.indexOf(position.storyId), 0) : 0;
}

/** `pack` is `{ date, storyIds }`, or undefined until today's is on the device. */
export function useTodayPack() {
  const today = useToday();
  const { data, error, refetch } = useQuery({
    ...PACK_QUERY,
    refetchInterval: ({ state }) => state.data?.date < today && OUTDATED_PACK_RETRY_MS,
  });
  return { pack: data?.date >= today ? data : undefined, error, refetch };
}

/** Returns `{ current, best, lastCompletedDate, completedDates }`. */
export function useStreak() {
  const today = useToday();
  const syncedDates = useRecord((record) => record.syncedDates);
  const pending = useRecord((record) => record.pending);
  return useMemo(() => {
    const completedDates = listCompletedDates({ syncedDates, pending });
    return { ...computeStreak(completedDates, today), completedDates };
  }, [syncedDates, pending, today]);
}

export const packSubject = {
  ...subjectHooks,
  sync() {
    mergeGuestRecord();
    return Promise.all([syncCompletions(), queryClient.prefetchQuery(PACK_QUERY)]);
  },
};
