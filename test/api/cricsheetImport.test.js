import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import fc from 'fast-check';
import { parseCricsheetFile } from '../../backend/src/lib/matches/cricsheetFile.js';
import { buildCricsheetFile, buildCricsheetInnings } from '../support/matches.js';
import { useTestServer } from '../support/useTestServer.js';

/** Returns the text of the fixture after `edit(file, firstDeliveries)` has changed it. */
function buildText(edit = () => {}) {
  const file = buildCricsheetFile();
  edit(file, file.innings[0].overs[0].deliveries);
  return JSON.stringify(file, null, 2);
}

const parseText = (text, encoding) => parseCricsheetFile(Buffer.from(text, encoding));

describe('POST /desk/imports/cricsheet', () => {
  const server = useTestServer();
  let editor;
  beforeEach(async () => {
    await server.db.match.deleteMany();
    editor = await server.createUser({ role: 'editor' });
  });
  const uploadText = (text, query = '') =>
    editor.upload(`/desk/imports/cricsheet${query}`, text, 'match.json');

  test('stores a finished match that credits Cricsheet', async () => {
    const { body } = await uploadText(buildText()).expect(200);
    const { body: match } = await editor.get(`/matches/${body.items[0].id}`).expect(200);
    assert.deepEqual(
      [match.scores, match.status, match.statusText, match.source],
      [['12/0 (1)', '6/0 (1)'], 'finished', 'Nepal won by 6 runs', 'cricsheet'],
    );
  });

  test('a preview stores nothing', async () => {
    await uploadText(buildText(), '?preview=true').expect(200);
    assert.equal(await server.db.match.count(), 0);
  });

  test('importing a match twice keeps one copy', async () => {
    await Promise.all([uploadText(buildText()).expect(200), uploadText(buildText()).expect(200)]);
    assert.deepEqual([await server.db.match.count(), await server.db.matchEvent.count()], [1, 12]);
  });

  test('a broken file is refused with the cause, and stores nothing', async () => {
    const { body } = await uploadText(buildText().slice(0, -20)).expect(422);
    assert.match(body.error.message, /not valid JSON/);
    assert.equal(await server.db.match.count(), 0);
  });
});

describe('a Cricsheet file', () => {
  for (const encoding of ['utf8', 'utf16le']) {
    test(`reads the same in ${encoding} with a byte order mark and CRLF`, () => {
      const text = `\ufeff${buildText().replaceAll('\n', '\r\n')}`;
      assert.deepEqual(parseText(text, encoding), parseText(buildText()));
    });
  }

  test('reads the same with other whitespace in its event name', () => {
    for (const name of ['Test\u00a0Cup', 'Test  Cup', 'Test\tCup']) {
      const text = buildText((file) => Object.assign(file.info.event, { name }));
      assert.deepEqual(parseText(text), parseText(buildText()));
    }
  });

  const results = {
    'No result'(file) {
      file.info.outcome = { result: 'no result' };
      file.innings.pop();
    },
    'Oman won by 3 runs (D/L)'(file) {
      file.info.outcome = { winner: 'Oman', by: { runs: 3 }, method: 'D/L' };
      file.innings[1].target.runs = 4;
    },
    'Nepal won by 1 run (D/L)'(file) {
      file.info.outcome = { winner: 'Nepal', by: { runs: 1 }, method: 'D/L' };
      file.innings[1] = buildCricsheetInnings('Oman', [6, 6, 6, 0, 0, 0]);
      file.innings[1].target = { overs: 1, runs: 20 };
    },
    'Nepal won by 1 run'(file) {
      file.info.outcome.by.runs = 1;
      file.innings[1].penalty_runs = { post: 5 };
    },
    'Match tied'(file) {
      file.info.outcome = { result: 'tie' };
      file.innings[1] = buildCricsheetInnings('Oman', [2, 2, 2, 2, 2, 2]);
    },
    'Match tied, Nepal won the super over'(file) {
      results['Match tied'](file);
      file.info.outcome.eliminator = 'Nepal';
      file.innings.push(
        buildCricsheetInnings('Oman', [0, 0, 0, 0, 0, 2]),
        buildCricsheetInnings('Nepal', [4]),
      );
    },
  };
  for (const [expected, edit] of Object.entries(results)) {
    test(`can end in "${expected}"`, () => {
      assert.equal(parseText(buildText(edit)).items[0].statusText, expected);
    });
  }

  test('does not count "retired hurt" as a wicket', () => {
    const text = buildText((file, deliveries) => {
      deliveries[5].wickets = [{ kind: 'retired hurt', player_out: 'N1' }];
    });
    assert.equal(parseText(text).items[0].scores[0], '12/0 (1)');
  });

  const refusals = [
    ['a missing toss', /^info.toss: This is required/, (file) => delete file.info.toss],
    ['an ambiguous date', /YYYY-MM-DD/, (file) => (file.info.dates = ['02/11/2026'])],
    ['a Test match', /Only limited-overs/, (file) => (file.info.match_type = 'Test')],
    ['a missing squad', /no squad for Oman/, (file) => delete file.info.players.Oman],
    ['a missing innings', /do not give the result/, (file) => file.innings.pop()],
    ['innings out of order', /^Innings 1: Nepal should be/, (file) => file.innings.reverse()],
    [
      'a wrong total',
      /deliveries.0.runs: .* do not make the total/,
      (file, [delivery]) => (delivery.runs.total = 5),
    ],
    [
      'an unknown batter',
      /^Innings 1: Over 1: X is not in the Nepal squad/,
      (file, [delivery]) => (delivery.batter = 'X'),
    ],
    [
      'a repeated delivery',
      /follows the end of the innings/,
      (file, deliveries) => deliveries.push(deliveries[0]),
    ],
  ];
  for (const [title, expected, edit] of refusals) {
    test(`is refused for ${title}`, () => {
      assert.match(parseText(buildText(edit)).problems[0].message, expected);
    });
  }

  test('with any one value replaced gives a match or a problem, never an exception', () => {
    const listSlots = (parent) =>
      Object.entries(parent).flatMap(([key, child]) => [
        { parent, key },
        ...(typeof child === 'object' ? listSlots(child) : []),
      ]);
    const replacement = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(undefined, [], {}, 0, 1, 1.9, 'Oman', 'N1', '\0', '__proto__'),
    );
    const property = fc.property(fc.nat(), replacement, (slotIndex, value) => {
      const text = buildText((file) => {
        const slots = listSlots(file);
        const { parent, key } = slots[slotIndex % slots.length];
        parent[key] = value;
      });
      const { items, problems } = parseText(text);
      assert.equal(items.length, problems.length === 0 ? 1 : 0);
    });
    fc.assert(property, { seed: 2083, numRuns: 1000 });
  });
});
