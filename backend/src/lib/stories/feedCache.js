// Caches the pages of the guest feed in this process. Database triggers announce every change to a
// published story, and a read first waits for pending announcements, so no process serves a story
// after its removal has committed. Only reaction counts from other processes can lag, by MAX_AGE_MS.
import { LRUCache } from 'lru-cache';

export const FEED_NOTIFY_CHANNEL = 'feed_change';

const MAX_PAGE_COUNT = 200;
const MAX_AGE_MS = 10_000;

export class FeedCache {
  /**
   * Values are `{ page, pagePromise, hasStaleCounts }`. `page` is a FeedPage, or null while it is
   * loading. Each new story changes the cursors, so most expired keys are never read again and
   * only a timer frees them.
   */
  #entries = new LRUCache({ max: MAX_PAGE_COUNT, ttl: MAX_AGE_MS, ttlAutopurge: true });
  #databaseListener;

  constructor(databaseListener) {
    this.#databaseListener = databaseListener;
    databaseListener.on('connect', () => this.#entries.clear());
    databaseListener.on(FEED_NOTIFY_CHANNEL, (payload) => {
      if (payload === 'all') this.#entries.clear();
      else this.#deletePagesCovering(Number(payload));
    });
  }

  /** Returns the FeedPage for `key`, from `loadPage()` if it is not cached. */
  async getPage(key, { loadPage, reloadCounts }) {
    if (!(await this.#databaseListener.flush())) return loadPage();

    let entry = this.#entries.get(key);
    if (!entry) {
      entry = { page: null, pagePromise: loadPage(), hasStaleCounts: false };
      this.#entries.set(key, entry);
    } else if (entry.hasStaleCounts) {
      entry.hasStaleCounts = false;
      entry.pagePromise = entry.pagePromise.then(reloadCounts);
    }
    try {
      entry.page = await entry.pagePromise;
      return entry.page;
    } catch (error) {
      this.#entries.delete(key);
      throw error;
    }
  }

  markCountsStale(storyId) {
    for (const entry of this.#entries.values()) {
      if (!entry.page || entry.page.storyIds.includes(storyId)) entry.hasStaleCounts = true;
    }
  }

  #deletePagesCovering(publishedAtMs) {
    for (const [key, { page }] of [...this.#entries.entries()]) {
      if (!page || page.coversTime(publishedAtMs)) this.#entries.delete(key);
    }
  }
}
