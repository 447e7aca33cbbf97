// What an author does with a post: submit, list, resubmit and delete.
import { isDeepStrictEqual } from 'node:util';
import { parseMediaId } from '@sarsarti/rules/images.js';
import { createDatedPostSchema } from '@sarsarti/rules/schemas/post.js';
import { getToday } from '../currentDate.js';
import { ConflictError, NotFoundError, ValidationError } from '../errors.js';
import { enqueueJob } from '../jobQueue.js';
import { deleteImageIfUnused } from '../media/cleanup.js';
import { findPage } from '../pagination.js';
import { updateStoryRecord } from '../stories/storyRecords.js';
import { runInTransaction } from '../transaction.js';
import { parseInput } from '../validation.js';
import { CHECK_POST_JOB } from './automaticChecks.js';
import { lockPost, recordPostEvent, serializePost } from './postRecords.js';

const SUBMISSION_LIMIT = { name: 'post', maxCount: 30, windowSeconds: 3600 };

async function buildPendingColumns({ db, clock }, { viewer, content }) {
  const schema = createDatedPostSchema(getToday(clock));
  const { type, fields, imageUrl, category = null } = parseInput(schema, content);
  // The lock keeps the cleanup job from deleting the image before the post refers to it.
  const [media] = await db.$queryRaw`
    SELECT id FROM "Media"
    WHERE id = ${parseMediaId(imageUrl)} AND "uploaderId" = ${viewer.id} AND NOT "isEditorial"
    FOR KEY SHARE`;
  if (!media) throw new ValidationError({ imageUrl: 'Use an image that you uploaded.' });
  return { type, fields, category, mediaId: media.id, status: 'pending', queuedAt: clock.now() };
}

async function queueChecks(services, post) {
  await recordPostEvent(services, post, 'submit');
  await enqueueJob(services, CHECK_POST_JOB, { postId: post.id });
}

async function getReplayedPost({ db }, key, { fields, category }) {
  const post = await db.post.findUnique({ where: { authorId_idempotencyKey: key } });
  if (!isDeepStrictEqual([post?.fields, post?.category], [fields, category])) {
    throw new ConflictError(
      'post_already_sent',
      'This Idempotency-Key was used for other content.',
    );
  }
  return post;
}

function isRepeatedResubmission(post, { queuedAt, ...columns }) {
  const isUnchanged = ([name, value]) => isDeepStrictEqual(post[name], value);
  return post.isResubmission && Object.entries(columns).every(isUnchanged);
}

async function lockOwnPost(services, { viewer, id }) {
  const post = await lockPost(services, id);
  if (post?.authorId !== viewer.id) throw new NotFoundError('Post');
  return post;
}

// The empty row remains so that a bookmark of it can read "No longer available".
async function clearStory(services, { storyId }) {
  const columns = { status: 'withdrawn', title: '', summary: '', mediaIds: [] };
  if (storyId) await updateStoryRecord(services, storyId, columns);
}

/** A repeated `idempotencyKey` returns the post that it first created. */
export async function createPost(services, { viewer, content, idempotencyKey }) {
  await services.rateLimiter.consume(SUBMISSION_LIMIT, viewer.id);
  const key = { authorId: viewer.id, idempotencyKey };
  const post = await runInTransaction(services, async (transaction) => {
    const columns = await buildPendingColumns(transaction, { viewer, content });
    const [insertedPost] = await transaction.db.post.createManyAndReturn({
      data: { ...columns, ...key, createdAt: services.clock.now() },
      skipDuplicates: true,
    });
    if (!insertedPost) return getReplayedPost(transaction, key, columns);
    await queueChecks(transaction, insertedPost);
    return insertedPost;
  });
  return serializePost(services, post);
}

/** Also accepts a pending post, so that a request whose response was lost can be repeated. */
export async function resubmitPost(services, { viewer, id, content }) {
  await services.rateLimiter.consume(SUBMISSION_LIMIT, viewer.id);
  const post = await runInTransaction(services, async (transaction) => {
    const previousPost = await lockOwnPost(transaction, { viewer, id });
    if (previousPost.status === 'published') {
      throw new ConflictError('post_published', 'A published post cannot be edited.');
    }
    const columns = await buildPendingColumns(transaction, { viewer, content });
    if (isRepeatedResubmission(previousPost, columns)) return previousPost;

    await clearStory(transaction, previousPost);
    const updatedPost = await transaction.db.post.update({
      where: { id },
      data: { ...columns, isResubmission: true, version: { increment: 1 } },
    });
    await queueChecks(transaction, updatedPost);
    await deleteImageIfUnused(transaction, previousPost.mediaId);
    return updatedPost;
  });
  return serializePost(services, post);
}

export function deletePost(services, { viewer, id }) {
  return runInTransaction(services, async (transaction) => {
    await clearStory(transaction, await lockOwnPost(transaction, { viewer, id }));
    const { mediaId } = await transaction.db.post.delete({ where: { id } });
    await deleteImageIfUnused(transaction, mediaId);
  });
}

export function listOwnPosts(services, { viewer, cursor }) {
  return findPage(services.db.post, {
    where: { authorId: viewer.id },
    timestampField: 'createdAt',
    cursor,
    serialize: (post) => serializePost(services, post),
  });
}
