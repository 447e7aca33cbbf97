// A moderator's decision on a post.
import {
  getAllowedDecisions,
  STANDARD_REASONS,
  STATUS_BY_DECISION,
} from '@sarsarti/rules/moderation.js';
import { recordAudit } from '../audit.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { runInTransaction } from '../transaction.js';
import { setMemberStatus } from './members.js';
import { findDeskPosts } from './moderationQueue.js';
import {
  getPostLanguage,
  lockPost,
  publishPost,
  recordPostEvent,
  withholdPost,
} from './postRecords.js';

// The audit log outlives a post, so its label omits the post's text.
const AUDIT_LABELS = {
  condolence: 'Condolence post',
  congratulations: 'Congratulations post',
  brief_news: 'Brief news post',
};

function assertDecidable(post, { decision, version = post.version }) {
  if (!getAllowedDecisions(post).includes(decision)) {
    const message = `This post is ${post.status}, so you cannot ${decision} it.`;
    throw new ConflictError('already_decided', message);
  }
  if (version !== post.version) {
    throw new ConflictError('post_changed', 'This post changed after you opened it. Look again.');
  }
}

function applyDecision(services, post, { decision, reason }) {
  const status = STATUS_BY_DECISION[decision];
  if (status === 'published') return publishPost(services, post);
  return withholdPost(services, post, {
    status,
    reason: reason ?? STANDARD_REASONS.other[getPostLanguage(post)],
  });
}

export function decidePost(services, { actor, id, suspendAuthor, ...request }) {
  return runInTransaction(services, async (transaction) => {
    const post = await lockPost(transaction, id);
    if (!post) throw new NotFoundError('Post');
    assertDecidable(post, request);

    await applyDecision(transaction, post, request);
    await recordPostEvent(transaction, post, request.decision);
    await recordAudit(transaction, {
      actor,
      action: `post.${request.decision}`,
      targetId: id,
      label: AUDIT_LABELS[post.type],
    });
    if (suspendAuthor) {
      await setMemberStatus(transaction, { actor, id: post.authorId, status: 'suspended' });
    }
    const [decidedPost] = await findDeskPosts(transaction, [id]);
    return decidedPost;
  });
}
