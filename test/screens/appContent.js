// The demo content, and a member who has something to show on every screen.
import { seedCommunity } from '../../dev/demo/community.js';
import { seedHoroscopes } from '../../dev/demo/horoscopes.js';
import { seedMatches } from '../../dev/demo/matches.js';
import { seedMemes } from '../../dev/demo/memes.js';
import { seedPolls } from '../../dev/demo/polls.js';
import { seedRates } from '../../dev/demo/rates.js';
import { seedStories } from '../../dev/demo/stories.js';
import { DEMO_STORIES } from '../../dev/demo/stories/catalog.js';
import { TEST_DATE } from '../support/clock.js';
import { insertStreak } from '../support/packs.js';
import { applyDecision, insertPendingPost } from '../support/posts.js';

export const PACK_CARD_COUNT = 5;

const PACK_STORIES = DEMO_STORIES.slice(0, PACK_CARD_COUNT);
const PACK_STORY_IDS = PACK_STORIES.map((story) => story.id);
const GALLERY_STORY = DEMO_STORIES.find((story) => story.illustrations.length > 1);

const DEMO_SEEDERS = [
  // Rendering illustrations is slow, so only the stories that a screen shows are seeded.
  (services) => seedStories(services, [...new Set([...PACK_STORIES, GALLERY_STORY])]),
  seedCommunity,
  seedRates,
  seedHoroscopes,
  seedPolls,
  seedMemes,
  seedMatches,
];

export async function createActiveMember(server, address) {
  const member = await server.createUser({ displayName: 'Sita Rai', address });
  const blockedMember = await server.createUser({ displayName: 'Quick Loans' });
  const savedAt = server.clock.now().toISOString();
  const changes = PACK_STORY_IDS.map((storyId) => ({ storyId, savedAt, changedAt: savedAt }));

  await member.patch('/bookmarks', { changes }).expect(200);
  await member.put(`/blocks/${blockedMember.user.id}`);
  await insertStreak(server, { userId: member.user.id }, 4);
  const rejectedPost = await insertPendingPost(server, member);
  await applyDecision(server, rejectedPost, 'reject', 'Please say which ward this is.');
  await insertPendingPost(server, member, { type: 'congratulations' });
  return member;
}

/** Returns the ids that the paths of APP_SCREENS name. */
export async function seedAppContent(server) {
  const { db, services } = server;
  for (const seed of DEMO_SEEDERS) await seed(services);

  const editor = await server.createUser({ role: 'editor' });
  await editor.put(`/desk/packs/${TEST_DATE}`, { storyIds: PACK_STORY_IDS }).expect(200);

  const findPost = (type) => db.post.findFirst({ where: { type, status: 'published' } });
  const ids = {
    story: DEMO_STORIES.find((story) => story.illustrations.length > 1).id,
    memorial: (await findPost('condolence')).storyId,
    congratulations: (await findPost('congratulations')).storyId,
    liveMatch: (await db.match.findFirst({ where: { status: 'live' } })).id,
    upcomingMatch: (await db.match.findFirst({ where: { status: 'upcoming' } })).id,
  };
  // The Source screen loads this address, so it is a page of the test server.
  // The server's own pages refuse to load in the preview's iframe.
  const sourceUrl =
    'data:text/html,<html lang="en"><title>Source</title><h1>The source article</h1>';
  await db.story.update({ where: { id: ids.story }, data: { sourceUrl } });
  return ids;
}
