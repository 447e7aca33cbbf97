// Posts as moderators see them: with their author's history, their flags and their reports.
import { findPage, toSinglePage } from '../pagination.js';
import { serializeMembers } from './members.js';
import { getPostLanguage, serializePost } from './postRecords.js';

// The queue has no cursor: each decision makes room for the next post.
const QUEUE_WINDOW_SIZE = 50;
const MAX_LISTED_REPORTS = 50;

const DESK_POST_INCLUDE = {
  author: true,
  reports: { orderBy: { createdAt: 'desc' }, take: MAX_LISTED_REPORTS },
};

function serializeReport({ id, reason, note, isAboutAuthor, settledAt }) {
  return { id, reason, note, isAboutAuthor, isSettled: settledAt !== null };
}

async function serializeDeskPosts(services, posts) {
  const users = posts.map((post) => post.author);
  const authors = await serializeMembers(services, users);
  return posts.map((post, index) => ({
    ...serializePost(services, post),
    language: getPostLanguage(post),
    version: post.version,
    queuedAt: post.queuedAt,
    flags: post.flags,
    matchedWords: post.matchedWords,
    reports: post.reports.map(serializeReport),
    author: authors[index],
  }));
}

/** Returns the posts in the order of `ids`. */
export async function findDeskPosts(services, ids) {
  const posts = await services.db.post.findMany({
    where: { id: { in: ids } },
    include: DESK_POST_INCLUDE,
  });
  posts.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
  return serializeDeskPosts(services, posts);
}

/** Posts removed by reports, then other reported ones, condolences and the rest, oldest first. */
async function listWaitingPosts(services) {
  const rows = await services.db.$queryRaw`
    SELECT post.id FROM "Post" post JOIN "User" author ON author.id = post."authorId"
    WHERE post."queuedAt" IS NOT NULL AND author."deletedAt" IS NULL
    ORDER BY post.status = 'removed' DESC, post.status = 'published' DESC,
      post.type = 'condolence' DESC, post."queuedAt", post.id
    LIMIT ${QUEUE_WINDOW_SIZE}`;
  const ids = rows.map((row) => row.id);
  return toSinglePage(await findDeskPosts(services, ids));
}

export async function listDeskPosts(services, { view, cursor }) {
  if (view === 'waiting') return listWaitingPosts(services);
  const page = await findPage(services.db.post, {
    where: { status: view, author: { deletedAt: null } },
    include: DESK_POST_INCLUDE,
    timestampField: 'createdAt',
    cursor,
    serialize: (post) => post,
  });
  return { ...page, items: await serializeDeskPosts(services, page.items) };
}

export function countWaitingPosts({ db }) {
  return db.post.count({ where: { queuedAt: { not: null }, author: { deletedAt: null } } });
}
