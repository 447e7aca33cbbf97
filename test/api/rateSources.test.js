import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { isRateStale } from '@sarsarti/rules/rates/prices.js';
import { pollSource } from '../../backend/src/lib/sources/polling.js';
import { seedRates } from '../../dev/demo/rates.js';
import { RATE_BODY_BUILDERS } from '../../dev/standIns/rateSources.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import {
  buildBankBody,
  buildFuelBody,
  buildFuelRows,
  buildGoldBody,
  fetchRate,
  fetchRateDesk,
  fetchRateList,
  publishRates,
} from '../support/rates.js';
import { useRateServer } from '../support/useRateServer.js';

const buildDollarBody = (buy, sell, date = TEST_DATE) =>
  buildBankBody({ [date]: { USD: [buy, sell] } });
const YESTERDAY_BODY = buildDollarBody('152.00', '152.60', '2027-01-06');
const NORMAL_BODY = buildDollarBody('152.39', '152.99');
const JUMP_BODY = buildDollarBody('182.39', '182.99');

// (URLSearchParams) => the JSON body, or null for a 503 response.
let buildBody;
const sourceServer = createServer((request, response) => {
  const body = buildBody(new URL(request.url, 'http://127.0.0.1').searchParams);
  response.writeHead(body ? 200 : 503).end(JSON.stringify(body));
}).listen(0, '127.0.0.1');
await once(sourceServer, 'listening');
const sourceUrl = `http://127.0.0.1:${sourceServer.address().port}`;

describe('rate sources', () => {
  const server = useRateServer({ environment: { ALLOWED_PRIVATE_ORIGINS: sourceUrl } });
  const getDollar = () => fetchRate(server.editor, 'forex', 'USD');
  const getPetrol = () => fetchRate(server.editor, 'fuel', 'petrol');
  const hasWarning = async (kind = 'forex') =>
    (await fetchRateList(server.editor, kind)).hasSourceWarning;
  const listHeld = async () => (await fetchRateDesk(server.editor, { kind: 'forex' })).heldReadings;

  after(() => sourceServer.close());
  beforeEach(async () => {
    const admin = await server.createUser({ role: 'admin' });
    await admin.post('/desk/sources', { kind: 'rates', name: 'Rates', url: sourceUrl });
  });

  /** Polls once per response, which is a body or a `buildBody`, and returns the last error. */
  async function pollResponses(...responses) {
    for (const response of responses) {
      buildBody = typeof response === 'function' ? response : () => response;
      await pollSource(server.services, await server.db.source.findFirst());
    }
    return (await server.db.source.findFirst()).lastError;
  }

  async function decideHeld(decision) {
    const [{ id }] = await listHeld();
    return server.editor.post(`/desk/rates/held/${id}/decision`, { decision });
  }

  test("a normal reading is published under the source's own time", async () => {
    await pollResponses(NORMAL_BODY);
    const { sell, checkedAt } = await getDollar();
    assert.deepEqual([sell, checkedAt], ['152.99', '2027-01-06T18:20:00.000Z']);
  });

  test('every request to the bank has its four required parameters', async () => {
    const queries = new Set();
    await pollResponses((query) => queries.add(query.toString()) && NORMAL_BODY);
    assert.deepEqual([...queries], ['from=2026-12-08&to=2027-01-07&page=1&per_page=100']);
  });

  test("the bank's last page, which has the newest day, is read", async () => {
    const firstPage = { ...YESTERDAY_BODY, pagination: { page: 1, pages: 2 } };
    await pollResponses((query) => (query.get('page') === '1' ? firstPage : NORMAL_BODY));
    assert.equal((await getDollar()).change, '0.39');
  });

  test('a frozen source goes stale', async () => {
    await pollResponses(NORMAL_BODY);
    server.clock.advance(DAY_MS);
    await pollResponses(NORMAL_BODY);
    assert.ok(isRateStale(await getDollar(), server.clock.now()));
  });

  test("the gold dealers' previous day gives the change", async () => {
    await pollResponses(buildGoldBody({ 'छापावाल सुन (१ तोला)': [306800, 305200] }));
    const { price, change } = await fetchRate(server.editor, 'metal', 'fine_gold');
    assert.deepEqual([price, change], ['306800.00', '1600.00']);
  });

  test('fuel pages are followed until has_more_pages is false', async () => {
    const pages = [
      buildFuelBody(buildFuelRows('195.00', '2026-11-01'), true),
      buildFuelBody(buildFuelRows('200.00', '2026-12-01')),
    ];
    await pollResponses((query) => pages[query.get('page') - 1]);
    assert.equal((await getPetrol()).price, '200.00');
  });

  test('endless paging is a failure', async () => {
    const error = await pollResponses(buildFuelBody(buildFuelRows('200', TEST_DATE), true));
    assert.equal(error, 'The source has more than 50 pages.');
  });

  test('a poll confirms a fuel price that has stood for weeks', async () => {
    await pollResponses(buildFuelBody(buildFuelRows('200.00', '2026-12-01')));
    const { effectiveAt, checkedAt } = await getPetrol();
    assert.deepEqual([effectiveAt, checkedAt], ['2026-11-30T18:45:00.000Z', TEST_START_TIME]);
  });

  test('a poll does not confirm a fuel price that the source does not list', async () => {
    await publishRates(server.editor, [{ code: 'petrol', price: '205' }], { date: '2027-01-01' });
    await pollResponses(buildFuelBody(buildFuelRows('200.00', '2026-12-01')));
    assert.ok(isRateStale(await getPetrol(), server.clock.now()));
  });

  const faults = {
    'a jump': JUMP_BODY,
    'a zero': buildDollarBody('0', '0'),
    'a null sell': buildDollarBody('152.39', null),
    'a changed format': { rates: { USD: 152.39 } },
    'an error in the body': { status: { code: 400 }, data: { payload: null } },
    'an outage': null,
  };
  for (const [fault, body] of Object.entries(faults)) {
    test(`${fault} leaves the last good price up, with a warning`, async () => {
      await pollResponses(YESTERDAY_BODY, body);
      assert.deepEqual([(await getDollar()).sell, await hasWarning()], ['152.60', true]);
    });

    test(`a normal reading clears the warning of ${fault}`, async () => {
      await pollResponses(YESTERDAY_BODY, body, NORMAL_BODY);
      assert.equal(await hasWarning(), false);
    });
  }

  test('a failing source warns only about its own kind', async () => {
    await pollResponses(NORMAL_BODY, null);
    assert.equal(await hasWarning('metal'), false);
  });

  test('a jump on an earlier day is not held once a newer price is published', async () => {
    await pollResponses(
      buildDollarBody('152.00', '152.60', '2027-01-04'),
      NORMAL_BODY,
      buildDollarBody('182.39', '182.99', '2027-01-05'),
    );
    assert.deepEqual(await listHeld(), []);
  });

  test('a reading polled twice is held once', async () => {
    await pollResponses(YESTERDAY_BODY, JUMP_BODY, JUMP_BODY);
    assert.equal((await listHeld()).length, 1);
  });

  test('accepting a held reading publishes it', async () => {
    await pollResponses(YESTERDAY_BODY, JUMP_BODY);
    await decideHeld('accept');
    assert.deepEqual([(await getDollar()).sell, await hasWarning()], ['182.99', false]);
  });

  test('a dismissed reading is neither published nor held again', async () => {
    await pollResponses(YESTERDAY_BODY, JUMP_BODY);
    await decideHeld('dismiss');
    await pollResponses(JUMP_BODY);
    assert.deepEqual([(await getDollar()).sell, await listHeld()], ['152.60', []]);
  });

  test('a zero cannot be accepted', async () => {
    await pollResponses(buildDollarBody('0', '0'));
    assert.equal((await decideHeld('accept')).status, 409);
  });

  test("a poll does not overwrite an editor's correction", async () => {
    await pollResponses(NORMAL_BODY);
    await publishRates(server.editor, [{ code: 'USD', buy: '152.50', sell: '153.10' }]);
    await pollResponses(NORMAL_BODY);
    assert.equal((await getDollar()).sell, '153.10');
  });

  test('the day\'s own price replaces an earlier "no change"', async () => {
    await pollResponses(YESTERDAY_BODY);
    await server.editor.post('/desk/rates/confirmation', { kind: 'forex' }).expect(204);
    await pollResponses(NORMAL_BODY);
    assert.equal((await getDollar()).sell, '152.99');
  });

  for (const [path, buildStandInBody] of Object.entries(RATE_BODY_BUILDERS)) {
    test(`the stand-in at ${path} agrees with the demo prices`, async () => {
      const listRows = () =>
        server.db.rate.findMany({ orderBy: [{ code: 'asc' }, { date: 'asc' }] });
      await seedRates(server.services);
      const seededRows = await listRows();
      assert.equal(await pollResponses(buildStandInBody(server.clock.now())), null);
      assert.deepEqual(await listRows(), seededRows);
    });
  }
});
