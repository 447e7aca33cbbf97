/**
 * Every subject of the app's state, in start order. A subject may define:
 *
 * - `stores`: persisted stores to load at launch.
 * - `start()`: runs once, after the stores are loaded. It must not wait for the network.
 * - `sync()`: exchanges data with the server. Runs at launch, on return to the foreground, on
 *   reconnection, after sign-in and sign-out, and before a sign-out with unsent changes.
 * - `hasUnsentChanges()`: whether signing out now would lose the member's work.
 * - `clearMemberData()`: removes the member's data from the device. It is called just before the
 *   session is cleared; `getMember()` is already null if the token was rejected.
 * - `stashUnsentChanges(userId)`: runs before `clearMemberData` if the token was rejected.
 * - `restoreUnsentChanges(userId)`: runs after sign-in, before `sync`.
 *
 * The list is explicit because Metro loads modules lazily, so a module cannot register itself.
 */
import { blocksSubject } from './blocks.js';
import { bookmarksSubject } from './bookmarks.js';
import { calendarSubject } from './calendar.js';
import { clockSubject } from './clock.js';
import { connectivitySubject } from './connectivity.js';
import { horoscopeSubject } from './horoscope.js';
import { matchesSubject } from './matches.js';
import { notificationsSubject } from './notifications.js';
import { packSubject } from './pack.js';
import { pollsSubject } from './polls.js';
import { postsSubject } from './posts.js';
import { preferencesSubject } from './preferences.js';
import { ratesSubject } from './rates.js';
import { searchSubject } from './search.js';
import { sessionSubject } from './session.js';
import { offlineStoriesSubject } from './stories/offlineStories.js';

export const subjects = [
  preferencesSubject,
  clockSubject,
  connectivitySubject,
  sessionSubject,
  offlineStoriesSubject,
  blocksSubject,
  bookmarksSubject,
  packSubject,
  postsSubject,
  ratesSubject,
  calendarSubject,
  horoscopeSubject,
  pollsSubject,
  searchSubject,
  matchesSubject,
  notificationsSubject,
];
