import { addDays, MINUTE_MS, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { checkPost } from '../../backend/src/lib/community/automaticChecks.js';
import { decidePost } from '../../backend/src/lib/community/decisions.js';
import { createPost } from '../../backend/src/lib/community/posts.js';
import { reportPost } from '../../backend/src/lib/community/reports.js';
import { storeImage } from '../../backend/src/lib/media/uploads.js';
import { updateStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';
import { DEMO_POSTS } from './communityPosts.js';
import { renderIllustration } from './illustrations/index.js';

const DEMO_IDEMPOTENCY_KEY = 'demo';
const DEMO_WORDS = ['casino', 'betting', 'guaranteed visa', 'जुवा', 'सट्टेबाजी'];

const findAuthor = ({ db }, { author }) =>
  db.user.findUnique({ where: { address: author.address } });

async function submitDemoPost(services, { author, illustration, type, category, fields }) {
  const now = services.clock.now();
  const viewer = await services.db.user.create({ data: { ...author, createdAt: now } });
  const buffer = await renderIllustration(illustration);
  const { imageUrl } = await storeImage(services, { buffer, uploaderId: viewer.id });
  const dateOfPassing = addDays(toNepalDate(now), -3);
  return createPost(services, {
    viewer,
    content: { type, category, imageUrl, fields: { ...fields, dateOfPassing } },
    idempotencyKey: DEMO_IDEMPOTENCY_KEY,
  });
}

async function insertDemoPost(services, { isApproved, reports = [], ...entry }) {
  const { id } = await submitDemoPost(services, entry);
  await checkPost(services, { postId: id });
  if (isApproved) await decidePost(services, { actor: null, id, decision: 'approve' });
  for (const [index, report] of reports.entries()) {
    const viewer = await findAuthor(services, DEMO_POSTS[index]);
    await reportPost(services, { viewer, postId: id, ...report });
  }
}

async function refreshPublicationTime(services, author, publishedAt) {
  const story = await services.db.story.findFirst({
    where: {
      authorId: author.id,
      status: 'published',
      post: { idempotencyKey: DEMO_IDEMPOTENCY_KEY },
    },
  });
  if (story && toNepalDate(story.updatedAt) < toNepalDate(services.clock.now())) {
    await updateStoryRecord(services, story.id, { publishedAt });
  }
}

/** Inserts each post once, with its author. On a later day, one that is published is re-dated. */
export async function seedCommunity(services) {
  const isFirstRun = !(await findAuthor(services, DEMO_POSTS[0]));
  if (isFirstRun) {
    const data = DEMO_WORDS.map((text) => ({ text }));
    await services.db.listedWord.createMany({ data, skipDuplicates: true });
  }
  for (const entry of DEMO_POSTS) {
    const postedAt = new Date(services.clock.now() - entry.ageMinutes * MINUTE_MS);
    const author = await findAuthor(services, entry);
    if (author) await refreshPublicationTime(services, author, postedAt);
    else await insertDemoPost({ ...services, clock: { now: () => postedAt } }, entry);
  }
}
