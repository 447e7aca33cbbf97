// Anonymous reports. A report holds a keyed hash of its reporter, which no response includes.
import { AUTOMATIC_REMOVAL_REASON } from '@sarsarti/rules/moderation.js';
import { ConflictError, NotFoundError, ValidationError } from '../errors.js';
import { computeKeyedHash } from '../keyedHash.js';
import { runInTransaction } from '../transaction.js';
import { getPostLanguage, lockPost, withholdPost } from './postRecords.js';

const REMOVAL_REPORT_COUNT = 3;
const REPORT_LIMIT = { name: 'report', maxCount: 30, windowSeconds: 3600 };

const computeReporterHash = (services, userId) => computeKeyedHash(services, 'reporter', userId);

// A reader may still have a post on screen after other readers' reports removed it.
function isReportable({ status, queuedAt }) {
  return status === 'published' || (status === 'removed' && queuedAt !== null);
}

async function queueReportedPost(services, post) {
  const { db, clock } = services;
  const queuedAt = post.queuedAt ?? clock.now();
  const openReportCount = await db.report.count({ where: { postId: post.id, settledAt: null } });
  if (openReportCount >= REMOVAL_REPORT_COUNT) {
    const reason = AUTOMATIC_REMOVAL_REASON[getPostLanguage(post)];
    await withholdPost(services, post, { status: 'removed', reason, queuedAt });
  } else {
    await db.post.update({ where: { id: post.id }, data: { queuedAt } });
  }
}

export async function reportPost(services, { viewer, postId, ...details }) {
  await services.rateLimiter.consume(REPORT_LIMIT, viewer.id);
  const reporterHash = computeReporterHash(services, viewer.id);
  await runInTransaction(services, async (transaction) => {
    const post = await lockPost(transaction, postId);
    if (!post || !isReportable(post)) throw new NotFoundError('Post');
    if (post.authorId === viewer.id) {
      throw new ValidationError({ postId: 'You cannot report your own post.' });
    }
    const { count } = await transaction.db.report.createMany({
      data: { ...details, postId, reporterHash, createdAt: services.clock.now() },
      skipDuplicates: true,
    });
    if (count === 0) throw new ConflictError('already_reported', 'You already reported this post.');
    if (post.status === 'published') await queueReportedPost(transaction, post);
  });
  return { postId, isReported: true };
}

export async function getReportStatus(services, { viewer, postId }) {
  const reporterHash = computeReporterHash(services, viewer.id);
  const reportCount = await services.db.report.count({ where: { postId, reporterHash } });
  return { postId, isReported: reportCount > 0 };
}

/** Erases what a deleted member wrote. The reports themselves still count. */
export async function eraseReportNotes(services, { userId }) {
  await services.db.report.updateMany({
    where: { reporterHash: computeReporterHash(services, userId) },
    data: { note: null },
  });
}
