// Today's pack as readers get it. The server's own choices are stored, so every reader gets the
// same stories all day.
import { MIN_PACK_SIZE } from '@sarsarti/rules/schemas/pack.js';
import { getToday } from '../currentDate.js';
import { findVisibleStoriesByIds } from '../stories/visibleStories.js';
import { findPackStoryIds, getPackStatus, runWithPackLock, writePack } from './packRecords.js';
import { suggestStoryIds } from './suggestions.js';

/** Creates a missing pack, or tops up one that withdrawals left short. Returns its story ids. */
async function fillPack(transaction, date) {
  // Another request may have filled the pack while this one waited for the lock.
  const currentIds = await findPackStoryIds(transaction, date);
  if (currentIds.length >= MIN_PACK_SIZE) return currentIds;

  const suggestedIds = await suggestStoryIds(transaction, date);
  const toppedUpIds = [...new Set([...currentIds, ...suggestedIds])].slice(0, MIN_PACK_SIZE);
  const storyIds = currentIds.length === 0 ? suggestedIds : toppedUpIds;
  if (storyIds.length < MIN_PACK_SIZE) return currentIds;

  const isAutomatic = (await getPackStatus(transaction, date)) !== 'published';
  await writePack(transaction, { date, storyIds, isAutomatic });
  return storyIds;
}

/**
 * Returns today's `{ date, storyIds }`, and chooses the stories if no editor has. No pack is
 * created, and `storyIds` is empty, until MIN_PACK_SIZE editorial stories are published.
 */
export async function getOrCreateTodayPack(services) {
  const date = getToday(services.clock);
  const storyIds = await findPackStoryIds(services, date);
  if (storyIds.length >= MIN_PACK_SIZE) return { date, storyIds };
  return {
    date,
    storyIds: await runWithPackLock(services, date, (transaction) => fillPack(transaction, date)),
  };
}

export async function getTodayPackWithStories(services, { viewer }) {
  const pack = await getOrCreateTodayPack(services);
  return {
    ...pack,
    items: await findVisibleStoriesByIds(services, { viewer, ids: pack.storyIds }),
  };
}
