import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import fc from 'fast-check';
import {
  MAX_CANDIDATE_COUNT,
  RECENT_WINDOW_SIZE,
} from '../../backend/src/lib/search/matchQueries.js';
import { updateStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';
import { insertStories, insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const EQUIVALENT_SPELLINGS = [
  ['नेपाल', 'नेपालको'],
  ['नेपालमा', 'नेपालबाट'],
  ['दल', 'दलहरूलाई'],
  ['संसद', 'संसद्को'],
  ['काठमाडौँ', 'काठमाडौंमा'],
  ['पाँच', 'पांच'],
  ['सङ्घीय', 'संघिय'],
  ['कानून', 'कानुन'],
  ['गर्\u200dयो', 'गर्यो'],
  ['२०८३', '2083'],
  ['3,06,800', '३०६८००'],
  ['भ\u093e\u0947लि', 'भोलि'],
  ['Elections', 'election'],
  ['Nepal’s', 'NEPAL'],
  ['Mbappé', 'mbappe'],
];

const ROMAN_SPELLINGS = [
  ['sarkar', 'सरकारले'],
  ['pradhanmantri', 'प्रधानमन्त्री'],
  ['chunab', 'चुनाव'],
  ['chunav', 'चुनाव'],
  ['nirbachan', 'निर्वाचन'],
  ['shiksha', 'शिक्षा'],
  ['sikshya', 'शिक्षा'],
  ['kathmandu', 'काठमाडौं'],
  ['cricket', 'क्रिकेट'],
  ['congress', 'कांग्रेस'],
  ['nepalko', 'नेपाल'],
  ['savamukh', 'सभामुख'],
  ['dashain', 'दशैँ'],
  ['laxmi', 'लक्ष्मी'],
  ['lingden', 'लिङ्देन'],
  ['kp oli', 'केपी शर्मा ओली'],
  ['pratinidhi sabha', 'प्रतिनिधिसभा'],
];

const UNRELATED_WORDS = [
  ['कार्की', 'कार'],
  ['काम', 'कम'],
  ['sarkar', 'सहकारी'],
  ['bridge closed', 'Bridge opens'],
  ['bridge | tunnel', 'Bridge opens'],
  ['%%', 'Bridge opens'],
  ['#national', 'Bridge opens'],
];

describe('GET /search', () => {
  const server = useTestServer();

  async function fetchResults(query, client = server.createGuest()) {
    return (await client.get('/search', query).expect(200)).body;
  }

  async function searchTitles(q, { client, ...query } = {}) {
    return (await fetchResults({ q, ...query }, client)).items.map((story) => story.title);
  }

  async function insertTitles(titles) {
    for (const title of titles) await insertStory(server, { title });
  }

  beforeEach(() => server.db.story.deleteMany());

  describe('matching', () => {
    for (const [first, second] of EQUIVALENT_SPELLINGS) {
      it(`finds ${first} and ${second} by each other`, async () => {
        await insertTitles([first, second]);
        assert.ok((await searchTitles(first)).includes(second));
        assert.ok((await searchTitles(second)).includes(first));
      });
    }

    for (const [query, title] of ROMAN_SPELLINGS) {
      it(`finds ${title} by ${query}`, async () => {
        await insertTitles([title]);
        assert.deepEqual(await searchTitles(query), [title]);
      });
    }

    for (const [query, title] of UNRELATED_WORDS) {
      it(`does not find ${title} by ${query}`, async () => {
        await insertTitles([title]);
        assert.deepEqual(await searchTitles(query), []);
      });
    }

    it('treats quotes and operators as punctuation', async () => {
      await insertTitles(['Bridge opens']);
      assert.deepEqual(await searchTitles(`!"opens" & ('bridge':*) \\`), ['Bridge opens']);
    });

    it('responds to arbitrary text without a server error', async () => {
      const unit = fc.oneof(
        fc.constantFrom(...`'\\:*&|!()<> aेक्ंँः\u200d`),
        fc.string({ unit: 'binary', maxLength: 1 }),
      );
      const property = fc.asyncProperty(fc.string({ unit }), async (q) => {
        const { status } = await server.createGuest().get('/search', { q });
        assert.ok([200, 400].includes(status));
      });
      await fc.assert(property, { seed: 1 });
    });
  });

  describe('indexing', () => {
    it('covers the summary and the body', async () => {
      await insertStory(server, { title: 'Harvest', summary: 'Apples', body: 'From Jumla' });
      assert.deepEqual(await searchTitles('jumla apples'), ['Harvest']);
    });

    it('follows a partial update', async () => {
      const { id } = await insertStory(server, { title: 'Harvest', summary: 'Apples' });
      await updateStoryRecord(server.services, id, { title: 'Export' });
      assert.deepEqual(await searchTitles('export apples'), ['Export']);
      assert.deepEqual(await searchTitles('harvest'), []);
    });
  });

  describe('a story older than the recent window', () => {
    beforeEach(async () => {
      await insertTitles(['Cricket']);
      await server.db.$executeRaw`
        INSERT INTO "Story" (id, kind, status, category, language, title, summary, "sourceName",
          "publishedAt", "updatedAt")
        SELECT number::text, kind, status, category, language, 'Newer', summary, "sourceName",
          "publishedAt" + interval '1 millisecond', "updatedAt"
        FROM "Story", generate_series(1, ${RECENT_WINDOW_SIZE}::int) number`;
    });

    it('is found', async () => {
      assert.deepEqual(await searchTitles('cricket'), ['Cricket']);
    });

    it('is found among more old stories with one of its words than are checked singly', async () => {
      await server.db.$executeRaw`
        INSERT INTO "Story" (id, kind, status, category, language, title, summary, "sourceName",
          "publishedAt", "updatedAt", "searchVector")
        SELECT 'old-' || number, kind, status, category, language, title, summary, "sourceName",
          "publishedAt", "updatedAt", "searchVector"
        FROM "Story", generate_series(1, ${MAX_CANDIDATE_COUNT + 1}::int) number
        WHERE title = 'Cricket'`;
      await insertStory(server, { title: 'Cricket final', publishedAt: new Date('2020-01-01') });
      assert.deepEqual(await searchTitles('cricket final'), ['Cricket final']);
    });

    it('ranks above a full page of newer loose matches', async () => {
      await insertStories(server, 25, { title: 'क्रिकेट' });
      assert.deepEqual(await searchTitles('cricket'), ['Cricket', ...Array(19).fill('क्रिकेट')]);
    });
  });

  describe('order', () => {
    it('ranks a whole word above a newer prefix and a newer phonetic match', async () => {
      await insertTitles(['संसद्को', 'संसदीय', 'सांसद']);
      assert.deepEqual(await searchTitles('संसद'), ['संसद्को', 'संसदीय', 'सांसद']);
    });

    it('pages across tiers without repeats or gaps while stories arrive', async () => {
      const exactStories = await insertStories(server, 25, { title: 'Cricket' });
      const looseStories = await insertStories(server, 20, { title: 'क्रिकेट' });
      const ids = [];
      let cursor = '';
      while (cursor !== null) {
        const page = await fetchResults({ q: 'cricket', cursor });
        ids.push(...page.items.map((story) => story.id));
        cursor = page.nextCursor;
        await insertTitles(['Cricket']);
      }
      assert.deepEqual(
        ids,
        [...exactStories, ...looseStories].map((story) => story.id),
      );
    });
  });

  describe('filtering', () => {
    const insertPost = (author, columns) =>
      insertStory(server, { kind: 'community', authorId: author.user.id, ...columns });

    it('limits results to a category', async () => {
      await insertStory(server, { title: 'Final vote', category: 'politics' });
      await insertStory(server, { title: 'Final over', category: 'sports' });
      assert.deepEqual(await searchTitles('final', { category: 'sports' }), ['Final over']);
    });

    it('limits the results of several words to a category', async () => {
      await insertStory(server, { title: 'Final day vote', category: 'politics' });
      await insertStory(server, { title: 'Final day over', category: 'sports' });
      assert.deepEqual(await searchTitles('final day', { category: 'sports' }), ['Final day over']);
    });

    it("includes a member's brief news under Community", async () => {
      await insertTitles(['Final vote']);
      await insertPost(await server.createUser(), { title: 'Final over', category: 'sports' });
      assert.deepEqual(await searchTitles('final', { category: 'community' }), ['Final over']);
    });

    it('omits stories that are not published', async () => {
      for (const status of ['draft', 'scheduled', 'withdrawn'])
        await insertStory(server, { status });
      assert.deepEqual(await searchTitles('bridge'), []);
    });

    it("omits a blocked author's stories", async () => {
      const [author, client] = await Promise.all([server.createUser(), server.createUser()]);
      await insertPost(author);
      await server.db.block.create({
        data: {
          blockerId: client.user.id,
          blockedId: author.user.id,
          createdAt: server.clock.now(),
        },
      });
      assert.deepEqual(await searchTitles('bridge', { client }), []);
    });
  });

  for (const [description, query, fieldName] of [
    ['a one-character query', { q: ' a ' }, 'q'],
    ['an overlong query', { q: 'a'.repeat(201) }, 'q'],
    ['an unknown category', { q: 'bridge', category: 'weather' }, 'category'],
    ['a malformed cursor', { q: 'bridge', cursor: 'next' }, 'cursor'],
  ]) {
    it(`rejects ${description}`, async () => {
      const { body } = await server.createGuest().get('/search', query).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), [fieldName]);
    });
  }
});
