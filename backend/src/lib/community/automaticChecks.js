// Publishes a clean post by a known author. Any other post gets flags and waits for a moderator.
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { runInTransaction } from '../transaction.js';
import {
  computeContentHash,
  getPostText,
  lockPost,
  publishPost,
  recordPostEvent,
} from './postRecords.js';
import { containsLink, findListedWords } from './textMatching.js';
import { listWords } from './wordList.js';

export const CHECK_POST_JOB = 'checkPost';

const MAX_UNREVIEWED_POSTS_PER_HOUR = 3;

/** Whether the text was submitted before by anyone, or the image belongs to a withheld post. */
async function isRepeat(services, post) {
  const { db } = services;
  const sameText = {
    contentHash: computeContentHash(services, post),
    createdAt: { lte: post.queuedAt },
    OR: [{ postId: null }, { postId: { not: post.id } }],
  };
  const sameImage = {
    id: { not: post.id },
    mediaId: post.mediaId,
    reason: { not: null },
  };
  return (
    (await db.postEvent.count({ where: sameText, take: 1 })) > 0 ||
    (await db.post.count({ where: sameImage, take: 1 })) > 0
  );
}

async function exceedsPostingRate({ db }, { authorId, queuedAt }) {
  const createdAt = { gt: new Date(queuedAt - HOUR_MS), lte: queuedAt };
  const count = await db.postEvent.count({ where: { authorId, action: 'submit', createdAt } });
  return count > MAX_UNREVIEWED_POSTS_PER_HOUR;
}

async function inspectPost(services, post) {
  const text = getPostText(post);
  const listedWords = (await listWords(services)).map((word) => word.text);
  const matchedWords = findListedWords(text, listedWords);
  const author = await services.db.user.findUnique({
    where: { id: post.authorId },
    include: { posts: { where: { status: 'published' }, take: 1 } },
  });
  const results = {
    listed_word: matchedWords.length > 0,
    link: containsLink(text),
    repeat: await isRepeat(services, post),
    posting_rate: await exceedsPostingRate(services, post),
    author_suspended: author.status === 'suspended',
    resubmission: post.isResubmission,
    condolence: post.type === 'condolence',
    first_post: author.posts.length === 0,
  };
  return { flags: Object.keys(results).filter((flag) => results[flag]), matchedWords };
}

export function checkPost(services, { postId }) {
  return runInTransaction(services, async (transaction) => {
    const post = await lockPost(transaction, postId);
    if (post?.status !== 'pending') return;

    const findings = await inspectPost(transaction, post);
    if (findings.flags.length > 0) {
      await transaction.db.post.update({ where: { id: postId }, data: findings });
    } else {
      await publishPost(transaction, post);
      await recordPostEvent(transaction, post, 'approve');
    }
  });
}
