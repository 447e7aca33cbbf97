import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { MAX_INLINE_BYTES } from '../../backend/src/lib/imports/fileParsing.js';
import { buildRss, buildRssItem } from '../support/feeds.js';
import { buildCricsheetFile } from '../support/matches.js';
import { useTestServer } from '../support/useTestServer.js';

const PADDING = '\n'.repeat(MAX_INLINE_BYTES);
const UPLOADS = [
  ['a feed', 'feed', buildRss([buildRssItem('Bridge opens')])],
  ['a rate spreadsheet', 'rates', 'Item,Price\nPetrol,200'],
  ["a rate source's file", 'rates', '{}'],
  ['a calendar spreadsheet', 'calendar', 'Date,English\n2083-09-23,Maghi'],
  ['a horoscope spreadsheet', 'horoscopes', 'Sign,English\nAries,A steady day.'],
  ['a Cricsheet file', 'cricsheet', JSON.stringify(buildCricsheetFile())],
];

describe('a large import', () => {
  const server = useTestServer();

  for (const [description, importName, content] of UPLOADS) {
    it(`parses ${description} in one worker thread, which exits`, async (context) => {
      const editor = await server.createUser({ role: 'editor' });
      const exitEvents = [];
      const recordExit = (worker) => exitEvents.push(once(worker, 'exit'));
      process.on('worker', recordExit);
      context.after(() => process.off('worker', recordExit));

      await editor
        .upload(`/desk/imports/${importName}?preview=true`, content + PADDING)
        .expect(200);
      assert.deepEqual(await Promise.all(exitEvents), [[0]]);
    });
  }
});
