// The reading list: the server's last answer, with this device's unsent changes laid over it. A
// guest's list consists of unsent changes only, so merging it at sign-in is an ordinary sync.
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import {
  bookmarkChangeSchema,
  MAX_BOOKMARK_CHANGES,
  MAX_BOOKMARK_COUNT,
} from '@sarsarti/rules/schemas/bookmark.js';
import i18n from '../i18n/index.js';
import { fetchBookmarks, patchBookmarks } from '../services/api/bookmarks.js';
import { createSerialTask } from '../utils/serialTask.js';
import { useBlockedAuthorIds } from './blocks.js';
import { getNowMs } from './clock.js';
import { isOffline } from './connectivity.js';
import { createOwnerStore, getOwnerId, omitKeys } from './ownerStore.js';
import { getMember, useMember, useStoredUser } from './session.js';
import { retainStories } from './stories/offlineStories.js';
import { getCachedStory, refreshStories } from './stories/storyCache.js';
import { showToast } from './toasts.js';

const { getRecord, useRecord, updateRecord, takeGuestRecord, subscribe, subjectHooks } =
  createOwnerStore(
    'bookmarks',
    z.object({
      // Both are keyed by story id. A value of `synced` is the bookmark's savedAt.
      synced: z.record(z.string(), z.iso.datetime()).catch({}),
      pending: z.record(z.string(), bookmarkChangeSchema).catch({}),
      syncedAtMs: z.number().catch(0),
    }),
  );

function selectSavedAt({ synced, pending }, storyId) {
  return pending[storyId] ? pending[storyId].savedAt : (synced[storyId] ?? null);
}

function listBookmarks(record) {
  return Object.keys({ ...record.synced, ...record.pending })
    .map((storyId) => ({
      storyId,
      savedAt: selectSavedAt(record, storyId),
      isSynced: !record.pending[storyId],
    }))
    .filter((bookmark) => bookmark.savedAt)
    .sort((left, right) => Date.parse(right.savedAt) - Date.parse(left.savedAt));
}

const getSavedIds = () => listBookmarks(getRecord()).map((bookmark) => bookmark.storyId);

function createChange({ storyId, savedAt }) {
  // Even with a slow clock, a change must override the list that the reader was looking at.
  const changedAtMs = Math.max(getNowMs(), getRecord().syncedAtMs);
  return { storyId, savedAt, changedAt: new Date(changedAtMs).toISOString() };
}

function queueChanges(bookmarks) {
  const changeEntries = bookmarks.map((bookmark) => [bookmark.storyId, createChange(bookmark)]);
  updateRecord({ pending: { ...getRecord().pending, ...Object.fromEntries(changeEntries) } });
}

function storeServerList({ items, syncedAt, rejectedStoryIds = [] }, sentChanges) {
  const { pending } = getRecord();
  // A change made during the request stays pending, and so does a save that did not fit.
  const confirmedIds = sentChanges
    .filter((change) => change === pending[change.storyId])
    .map((change) => change.storyId)
    .filter((storyId) => !rejectedStoryIds.includes(storyId));
  updateRecord({
    synced: Object.fromEntries(items.map(({ storyId, savedAt }) => [storyId, savedAt])),
    pending: omitKeys(pending, confirmedIds),
    syncedAtMs: Date.parse(syncedAt),
  });
}

const exchangeChanges = createSerialTask(async () => {
  if (!getMember()) return;
  const ownerId = getOwnerId();
  const unsentChanges =
    getMember().status === 'suspended' ? [] : Object.values(getRecord().pending);
  do {
    const changes = unsentChanges.splice(0, MAX_BOOKMARK_CHANGES);
    const serverList = await (changes.length > 0 ? patchBookmarks(changes) : fetchBookmarks());
    if (getOwnerId() !== ownerId) return;
    storeServerList(serverList, changes);
  } while (unsentChanges.length > 0);
});

async function syncBookmarks() {
  const guestRecord = takeGuestRecord();
  if (guestRecord) queueChanges(listBookmarks(guestRecord));
  await exchangeChanges();
  await refreshStories(getSavedIds().filter((id) => getCachedStory(id) === undefined));
}

/** The timer lets a change render first. One that fails stays pending until the next sync. */
function scheduleSync() {
  if (!isOffline()) setTimeout(() => syncBookmarks().catch(() => {}));
}

function changeBookmark(bookmark) {
  queueChanges([bookmark]);
  scheduleSync();
}

/** Adds `{ storyId, savedAt }` to the list. Undo passes the original `savedAt` to keep the order. */
export function addBookmark(bookmark) {
  if (getSavedIds().length < MAX_BOOKMARK_COUNT) changeBookmark(bookmark);
  else showToast(i18n.t('saved.listFull', { limit: MAX_BOOKMARK_COUNT }), { tone: 'error' });
}

export function removeBookmark(storyId) {
  if (getMember()) changeBookmark({ storyId, savedAt: null });
  else updateRecord({ pending: omitKeys(getRecord().pending, [storyId]) });
}

function saveStory(storyId) {
  // The clock can be corrected backwards, and a new bookmark must still come first.
  const [newest] = listBookmarks(getRecord());
  const savedAtMs = Math.max(getNowMs(), newest ? Date.parse(newest.savedAt) + 1 : 0);
  addBookmark({ storyId, savedAt: new Date(savedAtMs).toISOString() });
}

export function toggleSaved(storyId) {
  if (selectSavedAt(getRecord(), storyId)) removeBookmark(storyId);
  else saveStory(storyId);
}

/** Fetches the list and its stories again, which reveals corrections and withdrawals. */
export async function refreshBookmarks() {
  await exchangeChanges();
  await refreshStories(getSavedIds());
}

export function useIsSaved(storyId) {
  return useRecord((record) => selectSavedAt(record, storyId) !== null);
}

/** Returns `{ storyId, savedAt, isSynced }` items, newest first, without blocked authors. */
export function useBookmarks() {
  const record = useRecord((ownerRecord) => ownerRecord);
  const blockedAuthorIds = useBlockedAuthorIds();
  return useMemo(
    () =>
      listBookmarks(record).filter(
        ({ storyId }) => !blockedAuthorIds.includes(getCachedStory(storyId)?.authorId),
      ),
    [record, blockedAuthorIds],
  );
}

/**
 * Returns useBookmarks as a query result, and refreshes it on mount. A member's empty list counts
 * as data only once the server has confirmed it.
 */
export function useBookmarksQuery() {
  const bookmarks = useBookmarks();
  const member = useMember();
  const hasSynced = useRecord((record) => record.syncedAtMs > 0);
  const { error, refetch } = useQuery({
    queryKey: ['bookmarksRefresh'],
    queryFn: () => refreshBookmarks().then(() => null),
    staleTime: Infinity,
    gcTime: 0,
  });
  const isLoaded = !member || hasSynced || bookmarks.length > 0;
  return { data: isLoaded ? bookmarks : undefined, error, refetch };
}

export const bookmarksSubject = {
  ...subjectHooks,
  start() {
    subscribe(() => retainStories('saved', getSavedIds()));
    useStoredUser.subscribe(({ user }, previous) => {
      if (previous.user?.status === 'suspended' && user?.status === 'active') scheduleSync();
    });
  },
  sync: syncBookmarks,
};
