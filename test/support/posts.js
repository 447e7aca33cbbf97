// Community post fixtures. `author` and `reporter` are clients from `server.createUser()`.
import { decidePost } from '../../backend/src/lib/community/decisions.js';
import { createImage } from './stories.js';

export const POST_FIELDS = {
  condolence: {
    name: 'Hari Prasad Sharma',
    age: 82,
    dateOfPassing: '2027-01-04',
    place: 'Tansen, Palpa',
    message: 'A teacher to three generations of our town. We will miss him every day.',
  },
  congratulations: {
    name: 'Anjali Gurung',
    occasion: 'achievement',
    message: 'The first doctor from our village. We are all so proud of you.',
  },
  brief_news: {
    title: 'Ward library reopens on Saturday',
    summary: 'Volunteers repaired the roof and catalogued two thousand donated books.',
  },
};

export async function uploadImage(author) {
  const image = await createImage({ width: 240, height: 300 }).jpeg().toBuffer();
  const { body } = await author.upload('/media', image).expect(201);
  return body.imageUrl;
}

/** Returns a valid body for POST /posts. `fields` overrides single fields of the `type`. */
export async function buildPostRequest(author, { type = 'brief_news', fields, ...overrides } = {}) {
  return {
    type,
    fields: { ...POST_FIELDS[type], ...fields },
    imageUrl: overrides.imageUrl ?? (await uploadImage(author)),
    category: type === 'brief_news' ? 'national' : undefined,
    ...overrides,
  };
}

/** Submits a post one second after the previous one. `overrides` are those of buildPostRequest. */
export async function insertPendingPost(server, author, overrides) {
  server.clock.advance(1000);
  const { body } = await author
    .post('/posts', await buildPostRequest(author, overrides))
    .expect(201);
  return body;
}

export function applyDecision(server, post, decision, reason) {
  return decidePost(server.services, { actor: null, id: post.id, decision, reason });
}

/** Returns the published post, whose `storyId` names its story. */
export async function insertPublishedPost(server, author, overrides) {
  return applyDecision(server, await insertPendingPost(server, author, overrides), 'approve');
}

/** Reports `post` concurrently as `count` new members, and returns their clients. */
export async function insertReports(server, post, count, details) {
  const reporters = await Promise.all(Array.from({ length: count }, () => server.createUser()));
  const report = { postId: post.id, reason: 'spam', ...details };
  await Promise.all(reporters.map((reporter) => reporter.post('/reports', report).expect(201)));
  return reporters;
}

export const readPost = (server, { id }) => server.db.post.findUnique({ where: { id } });
