// The in-memory API's responses, by route. A write is remembered until the page reloads, so that
// the screen shows it; nothing is validated, authorized or moderated.
import { toStoryStatus } from '@sarsarti/rules/storyChecksum.js';
import { pickPrices } from '@sarsarti/rules/rates/prices.js';
import { computeStreak } from '@sarsarti/rules/streak.js';
import { FIXED_USER, signIn } from '../signIn.js';
import * as records from './discoverRecords.js';
import { getIllustrationUrl, NOTIFICATION, PACK_IDS, STORIES } from './storyRecords.js';
import { NOW, TODAY } from './time.js';

const TERMS_ERROR = { error: { code: 'invalid_input', message: 'termsAcceptedAt is required.' } };

const buildList = (items) => ({ items: [...items], nextCursor: null });
const ignoreRequest = () => {};
const listRates = (kind) => records.RATES.filter((rate) => rate.kind === kind);

function matchesQuery(story, { category, language, q = '' }) {
  return (
    ['all', story.category].includes(category ?? 'all') &&
    ['both', story.language].includes(language ?? 'both') &&
    story.title.toLowerCase().includes(q.toLowerCase())
  );
}

function buildPoll(myOptionId) {
  const poll = { ...records.POLL, hasVoted: myOptionId !== null, myOptionId };
  if (poll.hasVoted) return poll;
  const options = poll.options.map((option) => ({ ...option, votes: null }));
  return { ...poll, options, totalVotes: null };
}

function buildPendingPost(id, { type, fields, imageUrl, category = null }) {
  const moderation = { status: 'pending', reason: null, storyId: null };
  const content = { type, fields, imageUrl, category };
  return { id, authorId: FIXED_USER.id, ...content, ...moderation, createdAt: NOW };
}

const STATELESS_HANDLERS = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /config': () => ({
    isPhoneSignInAvailable: true,
    publisher: { name: 'Sarsarti', email: 'desk@sarsarti.test' },
  }),
  'PUT /device': ignoreRequest,
  'GET /notifications': () => buildList([NOTIFICATION]),

  'POST /auth/code': () => ({ sent: true }),
  'POST /auth/signin': ({ body }) => signIn(body) ?? TERMS_ERROR,
  'POST /auth/signout': ignoreRequest,
  'DELETE /account': ignoreRequest,
  'POST /media': () => ({ imageUrl: getIllustrationUrl('himalaya') }),

  'GET /rates': ({ query }) => ({ ...buildList(listRates(query.kind)), hasSourceWarning: false }),
  'GET /rates/history': ({ query }) =>
    buildList(
      listRates(query.kind).map((rate) => ({ ...pickPrices(rate), code: rate.code, date: TODAY })),
    ),
  'GET /calendar/index': () => records.CALENDAR_INDEX,
  'GET /calendar/years/:year': () => ({ events: [records.CALENDAR_EVENT], tithis: {} }),
  'GET /horoscope/today': () => ({ ...buildList(records.READINGS), date: TODAY }),
  'GET /compatibility/overrides': () => buildList([]),
  'GET /memes': () => buildList([records.MEME]),
  'GET /polls': () => buildList([]),
  'GET /matches': () => buildList([records.MATCH]),
  'GET /matches/:id': () => ({ ...records.MATCH, innings: [] }),
};

function createStoryHandlers() {
  const stories = structuredClone(STORIES);
  const findByIds = (ids) => stories.filter((story) => ids.includes(story.id));
  const findByQuery = ({ query }) =>
    buildList(stories.filter((story) => matchesQuery(story, query)));

  return {
    'GET /feed': findByQuery,
    'GET /feed/new-count': () => ({ count: 0 }),
    'GET /search': findByQuery,
    'GET /stories': ({ query }) => buildList(findByIds(query.ids.split(','))),
    'GET /story-statuses': ({ query }) =>
      buildList(findByIds(query.ids.split(',')).map(toStoryStatus)),
    'GET /packs/today': () => ({ date: TODAY, storyIds: PACK_IDS, items: findByIds(PACK_IDS) }),
    'PUT /stories/:id/reaction'({ params, body: { type } }) {
      const [story] = findByIds([params.id]);
      if (story.myReaction) story.reactionCounts[story.myReaction] -= 1;
      if (type) story.reactionCounts[type] += 1;
      story.myReaction = type;
      return { reactionCounts: story.reactionCounts, myReaction: type };
    },
  };
}

function createReaderHandlers() {
  const user = { ...FIXED_USER };
  const bookmarks = new Map();
  const completedDates = new Set();
  let myOptionId = null;

  const listBookmarks = () => ({
    ...buildList([...bookmarks.values()].filter((bookmark) => bookmark.savedAt)),
    syncedAt: NOW,
  });
  const getStreak = () => ({
    ...computeStreak([...completedDates], TODAY),
    completedDates: [...completedDates],
  });

  return {
    'GET /account': () => user,
    'PATCH /account': ({ body }) => Object.assign(user, body),
    'GET /bookmarks': listBookmarks,
    'PATCH /bookmarks'({ body }) {
      for (const { storyId, savedAt } of body.changes) bookmarks.set(storyId, { storyId, savedAt });
      return { ...listBookmarks(), rejectedStoryIds: [] };
    },
    'GET /streak': getStreak,
    'PUT /packs/:date/completion'({ params }) {
      completedDates.add(params.date);
      return getStreak();
    },
    'GET /polls/today': () => buildPoll(myOptionId),
    'POST /polls/:id/vote'({ body }) {
      myOptionId = body.optionId;
      return buildPoll(myOptionId);
    },
  };
}

function createCommunityHandlers() {
  const posts = new Map();
  const blockedAccounts = new Map();
  const reportedPostIds = new Set();

  function storePost(id, body) {
    posts.set(id, buildPendingPost(id, body));
    return posts.get(id);
  }
  const getReportStatus = ({ postId }) => ({ postId, isReported: reportedPostIds.has(postId) });

  return {
    'GET /posts/mine': () => buildList(posts.values()),
    'POST /posts': ({ body }) => storePost(crypto.randomUUID(), body),
    'PUT /posts/:id': ({ params, body }) => storePost(params.id, body),
    'DELETE /posts/:id'({ params }) {
      posts.delete(params.id);
    },
    'GET /reports/mine': ({ query }) => getReportStatus(query),
    'POST /reports'({ body }) {
      reportedPostIds.add(body.postId);
      return getReportStatus(body);
    },
    'GET /blocks': () => buildList(blockedAccounts.values()),
    'PUT /blocks/:id'({ params: { id } }) {
      const { authorName } = STORIES.find((story) => story.authorId === id);
      blockedAccounts.set(id, { id, displayName: authorName });
    },
    'DELETE /blocks/:id'({ params }) {
      blockedAccounts.delete(params.id);
    },
  };
}

/** A handler takes `{ params, query, body }` and returns the response body, if there is one. */
export function createHandlers() {
  return {
    ...STATELESS_HANDLERS,
    ...createStoryHandlers(),
    ...createReaderHandlers(),
    ...createCommunityHandlers(),
  };
}
