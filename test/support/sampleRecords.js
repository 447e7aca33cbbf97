// The values of a sample request that no schema can supply: stored records and related fields.
import { randomUUID } from 'node:crypto';
import { getMonthLengths } from '@sarsarti/rules/bikramSambat.js';
import { TEST_SETUP } from '@sarsarti/rules/cricket/testFixtures.js';
import { toDateColumn } from '../../backend/src/lib/dateColumns.js';
import { TEST_DATE } from './clock.js';
import { buildRss, buildRssItem } from './feeds.js';
import { buildOpeningBall, createScoredMatch } from './matches.js';
import { insertPoll } from './polls.js';
import { insertPendingPost, insertPublishedPost, uploadImage } from './posts.js';
import { publishRates } from './rates.js';
import { requestCredential } from './signInCodes.js';
import { insertStories, insertStory } from './stories.js';
import { createUniqueAddress } from './testServer.js';

const RATES = [{ code: 'USD', buy: '140.10', sell: '140.70' }];

const postRecord = async (client, path, body) => (await client.post(path, body).expect(201)).body;

// Each creates the record that `:id` names. The first pattern that matches the path applies.
const RECORD_CREATORS = [
  [
    /^\/desk\/stories\/:id$/,
    (server) => insertStory(server, { status: 'draft', publishedAt: null }),
  ],
  [/\/(stories|s)\/:id/, (server) => insertStory(server)],
  [/\/polls\/:id/, (server) => insertPoll(server)],
  [/\/posts\/:id/, insertPendingPost],
  [/\/(blocks|members)\/:id/, async (server) => (await server.createUser()).user],
  [/\/staff\/:id/, async (server) => (await server.createUser({ role: 'editor' })).user],
  [/\/matches\/:id/, insertMatch],
  [/\/wire\/:id/, insertWireItem],
  [/\/held\/:id/, insertHeldReading],
  [/\/words\/:id/, (server, admin) => postRecord(admin, '/desk/words', { text: randomUUID() })],
  [
    /\/calendar\/events\/:id/,
    (server, admin) =>
      postRecord(admin, '/desk/calendar/events', { bsDate: '2083-09-23', nameEn: randomUUID() }),
  ],
  [
    /\/memes\/:id/,
    async (server, admin) =>
      postRecord(admin, '/desk/memes', { imageUrl: await uploadImage(admin), altText: 'A cat' }),
  ],
  [
    /\/sources\/:id/,
    (server, admin) =>
      postRecord(admin, '/desk/sources', {
        kind: 'feed',
        name: 'Feed',
        url: createUniqueUrl(server),
      }),
  ],
];

function createUniqueUrl(server) {
  return `${server.url}/${randomUUID()}`;
}

async function insertMatch(server, admin) {
  const match = await createScoredMatch(admin);
  await admin.post(`/desk/matches/${match.id}/events`, buildOpeningBall('first')).expect(200);
  return match;
}

async function insertWireItem(server, admin) {
  const title = `Bulletin ${randomUUID()}`;
  await admin.upload('/desk/imports/feed', buildRss([buildRssItem(title)])).expect(200);
  return server.db.wireItem.findFirstOrThrow({ where: { title } });
}

function insertHeldReading({ db, clock }) {
  return db.heldReading.create({
    data: {
      ...RATES[0],
      fingerprint: randomUUID(),
      kind: 'forex',
      date: toDateColumn(TEST_DATE),
      effectiveAt: clock.now(),
      anomaly: 'jump',
      message: 'The price jumped.',
    },
  });
}

/** Stores the records that routes expect without naming them: today's pack and rates. */
export async function insertSharedRecords(server) {
  const editor = await server.createUser({ role: 'editor' });
  await insertStories(server, 5);
  await editor.get('/packs/today').expect(200);
  await publishRates(editor, RATES);
}

/** Returns the `builders` of generateValue for the path parameters and for the other fields. */
export async function createFieldBuilders(server, admin, route) {
  // A date has one poll at most.
  await server.db.poll.deleteMany({ where: { date: toDateColumn(TEST_DATE) } });
  const createRecord = RECORD_CREATORS.find(([pattern]) => pattern.test(route.path))?.[1];
  const record = await createRecord?.(server, admin);
  return {
    paramBuilders: { id: () => record?.id ?? 'unknown', eventId: () => 'first' },
    fieldBuilders: {
      address: createUniqueAddress,
      avatarUrl: () => uploadImage(admin),
      batter: () => 'N1',
      bowler: () => 'O11',
      credential: () => requestCredential(server),
      cursor: () => '1_a',
      imageUrl: () => uploadImage(admin),
      imageUrls: async () => [await uploadImage(admin)],
      index: () => 1,
      monthLengths: () => getMonthLengths(2084),
      nameEn: () => randomUUID(),
      nonStriker: () => 'N2',
      optionId: () => record.options[0].id,
      options: () => ['Yes', 'No'],
      postId: async () => (await insertPublishedPost(server, await server.createUser())).id,
      rates: () => RATES,
      sourceUrl: () => server.url,
      squads: () => TEST_SETUP.squads,
      storyIds: async () => (await insertStories(server, 5)).map((story) => story.id),
      striker: () => 'N1',
      teams: () => TEST_SETUP.teams,
      toss: () => TEST_SETUP.toss,
      url: () => createUniqueUrl(server),
      version: () => 1,
      wicket: () => ({ kind: 'caught', batter: 'N1', fielders: ['O1'] }),
    },
  };
}
