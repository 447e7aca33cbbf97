// Locks and serializes Post rows, and keeps a post's story in step with its status.
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import { detectLanguage } from '@sarsarti/rules/text.js';
import { computeKeyedHash } from '../keyedHash.js';
import { buildSignedImageUrl } from '../media/access.js';
import { insertStoryRecord, updateStoryRecord } from '../stories/storyRecords.js';
import { normalizeForMatching } from './textMatching.js';

/** Returns the post, or null, and locks its row until the transaction ends. */
export async function lockPost({ db }, id) {
  await db.$executeRaw`SELECT FROM "Post" WHERE id = ${id} FOR UPDATE`;
  return db.post.findFirst({ where: { id, author: { deletedAt: null } } });
}

export function getPostText(post) {
  const { title, summary } = getStoryContent(post);
  return [title, post.fields.place, summary].filter(Boolean).join('\n');
}

export const getPostLanguage = (post) => detectLanguage(getPostText(post));

export function computeContentHash(services, post) {
  return computeKeyedHash(services, 'post', normalizeForMatching(getPostText(post)));
}

export async function recordPostEvent(services, post, action) {
  await services.db.postEvent.create({
    data: {
      action,
      postId: post.id,
      authorId: post.authorId,
      contentHash: computeContentHash(services, post),
      createdAt: services.clock.now(),
    },
  });
}

/**
 * Publishes a locked post and settles its reports. A restored post keeps its feed position and its
 * reactions. A resubmitted one loses both, because its content may have changed.
 */
export async function publishPost(services, post) {
  const now = services.clock.now();
  const isRestored = post.status === 'published' || post.status === 'removed';
  const columns = {
    ...getStoryContent(post),
    kind: 'community',
    status: 'published',
    language: getPostLanguage(post),
    authorId: post.authorId,
    mediaIds: [post.mediaId],
    publishedAt: isRestored ? undefined : now,
  };
  const story = post.storyId
    ? await updateStoryRecord(services, post.storyId, columns)
    : await insertStoryRecord(services, columns);
  if (!isRestored) await services.db.reaction.deleteMany({ where: { storyId: story.id } });
  await services.db.post.update({
    where: { id: post.id },
    data: {
      status: 'published',
      storyId: story.id,
      reason: null,
      flags: [],
      matchedWords: [],
      queuedAt: null,
      version: { increment: 1 },
      reports: { updateMany: { where: { settledAt: null }, data: { settledAt: now } } },
    },
  });
}

/** Rejects or removes a locked post. It stays in the queue only if `queuedAt` is given. */
export async function withholdPost(services, post, { status, reason, queuedAt = null }) {
  if (post.storyId) await updateStoryRecord(services, post.storyId, { status: 'withdrawn' });
  await services.db.post.update({
    where: { id: post.id },
    data: { status, reason, queuedAt, version: { increment: 1 } },
  });
}

/** Serializes a post for its author or a moderator, who may load a withheld image. */
export function serializePost(services, post) {
  return {
    id: post.id,
    authorId: post.authorId,
    type: post.type,
    fields: post.fields,
    imageUrl:
      post.status === 'published'
        ? buildImageUrl(services.settings.publicUrl, post.mediaId)
        : buildSignedImageUrl(services, post.mediaId),
    category: post.category,
    status: post.status,
    reason: post.reason,
    storyId: post.storyId,
    createdAt: post.createdAt,
  };
}
